import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {
  buildHeaders,
  createBooking,
  createSession,
  createStaffUser,
  createUser,
  readJson,
} from './support/server';
import {createPayment, createUnfinishedRefund} from './support/staffSales';

let customer;
let session;
let staffToken;

test.beforeEach(async ({api}) => {
  customer = await createUser(api);
  session = await createSession(api);
  staffToken = (await createStaffUser(api)).token;
});

test('staff find a charge without a ticket by phone and recover the ticket', async ({
  api,
  page,
}) => {
  await openApp(page, '/staff/today', staffToken);
  await page.getByRole('button', {name: 'Find a booking or payment'}).click();
  await createPayment(api, customer.token, session.id, {webhook: 'lost'});

  await page.getByPlaceholder('Phone, name').fill(customer.phone.slice(-8));
  await page.getByRole('button', {name: /Awaiting payment/}).click();
  await page.getByRole('button', {name: 'Check with the bank'}).click();
  await page.getByRole('button', {name: 'Check now'}).click();

  await expect(page.getByText('Ticket code', {exact: true})).toBeVisible();
});

test('staff cancel a paid booking and see its refund', async ({api, page}) => {
  const booking = await createBooking(api, customer.token, session.id, 2);
  await openApp(page, `/staff/bookings/${booking.id}`, staffToken);

  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toContainText('10.000');
  await page.getByRole('button', {name: 'Yes, cancel booking'}).click();

  await expect(page.getByText('Returned to the customer')).toBeVisible();
});

test('staff resolve an unanswered refund from Today', async ({api, page}) => {
  await createUnfinishedRefund(api, customer.token, session.id, 'timeout');
  await openApp(page, '/staff/today', staffToken);

  await page.getByRole('button', {name: 'Review'}).click();
  await page.getByRole('button', {name: /Refund unconfirmed/}).click();
  await page.getByRole('button', {name: 'Mark as refunded'}).click();
  await page.getByRole('button', {name: 'Yes, it was refunded'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('a package that staff create goes on sale', async ({api, page}) => {
  await openApp(page, '/staff/catalog', staffToken);

  await page.getByRole('tab', {name: 'Packages'}).click();
  await page.getByRole('button', {name: 'New package'}).click();
  await page.getByRole('textbox', {name: 'Name in English'}).fill('Art 4-pack');
  await page.getByRole('textbox', {name: 'Name in Arabic'}).fill('باقة الفنون');
  await page.getByRole('textbox', {name: 'Credits'}).fill('4');
  await page.getByRole('checkbox', {name: 'Art'}).click();
  await page.getByRole('textbox', {name: 'Price'}).fill('18');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('button', {name: /Art 4-pack.*On sale/})).toBeVisible();
  expect((await readJson(api.get('/packages'))).items).toMatchObject([
    {credits: 4, priceFils: 18000, categories: ['art']},
  ]);
});

test('a confirmed venue change reaches the booking', async ({api, page}) => {
  const {id} = await createBooking(api, customer.token, session.id);
  await openApp(page, `/staff/activities/${session.activityId}`, staffToken);

  await page.getByRole('button', {name: 'Edit activity'}).click();
  await page.getByRole('textbox', {name: 'Venue name in English'}).fill('Marina courts');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Change and notify'}).click();

  await expect(page.getByRole('button', {name: 'Edit activity'})).toBeVisible();
  const booking = await readJson(
    api.get(`/bookings/${id}`, {headers: buildHeaders(customer.token)}),
  );
  expect(booking.hasSessionChanged).toBe(true);
});
