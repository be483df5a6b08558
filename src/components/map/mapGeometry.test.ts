import {chooseScale, listVisibleTiles, projectCoordinates, selectLabels} from './mapGeometry';

const SALMIYA = {lat: 29.334, lng: 48.076};
const HAWALLI = {lat: 29.337, lng: 48.0};
const KHIRAN = {lat: 28.654, lng: 48.352};
const viewport = {center: projectCoordinates(SALMIYA), scale: 0.5, width: 340, height: 170};

it('projects Salmiya into tile 648/424 of zoom 10', () => {
  const {x, y} = projectCoordinates(SALMIYA);

  expect([Math.floor(x / 1024), Math.floor(y / 1024)]).toEqual([648, 424]);
});

it('lists every tile that the viewport overlaps', () => {
  expect(listVisibleTiles(viewport).map(tile => tile.key)).toEqual(['648/424', '649/424']);
});

it('zooms out where no other area is near', () => {
  expect(chooseScale(projectCoordinates(KHIRAN), [SALMIYA, HAWALLI, KHIRAN])).toBe(0.125);
});

it('labels only the areas that are in view and clear of the pin', () => {
  const labels = selectLabels(viewport, [SALMIYA, HAWALLI, KHIRAN]);

  expect(labels.map(label => label.area)).toEqual([HAWALLI]);
});
