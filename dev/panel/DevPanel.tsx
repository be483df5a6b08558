import {QueryClient, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {API_URL} from '../apiUrl';
import {CameraSection} from './CameraSection';
import {getPanelState} from './devApi';
import {ClockSection, LoginsSection, MessagesSection, SwitchesSection} from './sections';

// The same breakpoint as in preview.css.
const MIN_SIDE_BY_SIDE_WIDTH = 800;

const panelQueryClient = new QueryClient();

function PanelContent() {
  const {data: state, error} = useQuery(
    {
      queryKey: ['state'],
      queryFn: getPanelState,
      refetchInterval: 1000,
      networkMode: 'always',
      retry: false,
    },
    panelQueryClient,
  );

  return (
    <div className="panel-content">
      <h1>Yamaa dev panel</h1>
      {error && <p>The server at {API_URL} does not respond.</p>}
      {state && <MessagesSection messages={state.messages} />}
      {state && <LoginsSection logins={state.logins} />}
      {state && <ClockSection currentTime={state.currentTime} />}
      <SwitchesSection />
      {state && <CameraSection logins={state.logins} />}
    </div>
  );
}

/** Stands beside the phone on a wide window. At phone width it is a handle on the edge. */
export function DevPanel() {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {(isWide || isOpen) && <PanelContent />}
      {!isWide && (
        <button
          className="panel-handle"
          aria-label="Dev panel"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}
        />
      )}
    </>
  );
}
