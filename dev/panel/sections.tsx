import {formatPhone} from '../../src/utils/phone';
import {restartPreview} from '../device/locale';
import {changePhoneSettings} from '../device/notifications';
import {fontScale, reloadWithFontScale} from '../fontScale';
import {type Switches, useSwitches} from '../switches';
import {advanceClock, type PanelState, resetClock, signInAs} from './devApi';

const CLOCK_STEP_MINUTES = {'+1 min': 1, '+10 min': 10, '+1 h': 60, '+1 day': 24 * 60};

const SWITCH_LABELS: [keyof Switches, string][] = [
  ['isOffline', 'Offline'],
  ['allowsCamera', 'Camera permission'],
  ['allowsNotifications', 'Notification permission'],
  ['allowsExactAlarms', 'Exact alarm permission'],
  ['showsKeyboard', 'On-screen keyboard'],
];

const FONT_SCALES = [1, 1.3, 2];

const clockFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'medium',
  timeZone: 'Asia/Kuwait',
});

export function LoginsSection({logins}: Pick<PanelState, 'logins'>) {
  return (
    <section>
      <h2>Test logins</h2>
      <div className="panel-logins">
        {logins.map(({name, phone, gender, role}) => (
          <button key={phone} className="panel-card" onClick={() => signInAs(phone)}>
            <strong>{name}</strong>
            <small>
              {role} · {gender}
            </small>
            <small>{formatPhone(phone)}</small>
          </button>
        ))}
      </div>
    </section>
  );
}

export function ClockSection({currentTime}: Pick<PanelState, 'currentTime'>) {
  return (
    <section>
      <h2>Server clock</h2>
      <p>{clockFormat.format(new Date(currentTime))} in Kuwait</p>
      <div className="panel-buttons">
        {Object.entries(CLOCK_STEP_MINUTES).map(([label, minutes]) => (
          <button key={label} onClick={() => advanceClock(minutes)}>
            {label}
          </button>
        ))}
        <button onClick={resetClock}>Reset</button>
      </div>
    </section>
  );
}

export function SwitchesSection() {
  const switches = useSwitches();

  return (
    <section>
      <h2>Phone</h2>
      {SWITCH_LABELS.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={event => changePhoneSettings({[name]: event.target.checked})}
          />
          {label}
        </label>
      ))}
      <div className="panel-buttons" role="radiogroup" aria-label="Text size">
        Text size
        {FONT_SCALES.map(scale => (
          <label key={scale}>
            <input
              type="radio"
              checked={scale === fontScale}
              onChange={() => reloadWithFontScale(scale)}
            />
            {scale * 100}%
          </label>
        ))}
      </div>
      <div className="panel-buttons">
        <button onClick={restartPreview}>Restart the app</button>
      </div>
      <small>Escape is Android’s back button.</small>
    </section>
  );
}

export function MessagesSection({messages}: Pick<PanelState, 'messages'>) {
  return (
    <section>
      <h2>Latest codes and pushes</h2>
      <div className="panel-messages">
        {messages.length === 0 && <small>Nothing has been sent yet.</small>}
        {messages.map(({channel, destination, subject, text}, index) => (
          <div key={index} className="panel-card">
            <small>
              {channel} to {destination}
            </small>
            {subject && <strong dir="auto">{subject}</strong>}
            <p dir="auto">{text}</p>
          </div>
        ))}
      </div>
    </section>
  );
}
