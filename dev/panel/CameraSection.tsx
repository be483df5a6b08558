import {useState} from 'react';

import type {BookingResponse} from '../../src/services/generated/models';
import {showCodeToCamera} from '../device/camera';
import {listUpcomingBookings, type PanelState} from './devApi';

/** Shows the test logins' tickets to the scanner's fake camera. */
export function CameraSection({logins}: Pick<PanelState, 'logins'>) {
  const [bookings, setBookings] = useState<BookingResponse[]>([]);

  async function loadBookings() {
    const bookingsPerLogin = await Promise.all(
      logins.map(({phone}) => listUpcomingBookings(phone)),
    );
    setBookings(bookingsPerLogin.flat());
  }

  return (
    <section>
      <h2>Camera</h2>
      <div className="panel-buttons">
        <button onClick={loadBookings}>List the logins’ tickets</button>
        <button onClick={() => showCodeToCamera('not a ticket')}>Scan an unknown code</button>
      </div>
      {bookings.map(
        ({ticket, attendeeName, activity}, index) =>
          ticket && (
            <button
              key={index}
              className="panel-card"
              onClick={() => showCodeToCamera(ticket.qrPayload)}>
              <strong>Scan {ticket.code}</strong>
              <small>
                {attendeeName} · {activity.titleEn}
              </small>
            </button>
          ),
      )}
    </section>
  );
}
