import { addMilliseconds, DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { clear as clearIndexedDb } from 'idb-keyval';
import { useState } from 'react';
import PrinterPanel from './PrinterPanel';

const CLOCK_STEPS_MS = { '+15 min': 15 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };

/** Controls the fakes from a tab at the top of the preview. */
export default function DevPanel({ adapters }) {
  const { config, clock, connectivity, camera, location, pushGateway } = adapters;
  const [now, setNow] = useState(clock.now);
  const [emails, setEmails] = useState([]);

  const toggles = {
    'Deny camera': (isOn) => camera.setPermission(isOn ? 'blocked' : 'granted'),
    'Deny location': (isOn) => location.setPermission(isOn ? 'blocked' : 'granted'),
    'Deny notifications': (isOn) => pushGateway.setPermission(isOn ? 'blocked' : 'granted'),
    'No GPS fix': (isOn) => location.setPosition(isOn ? null : {}),
  };

  async function refreshPanel() {
    const response = await fetch(`${config.apiUrl}/dev/mail`);
    setEmails((await response.json()).items.reverse());
    setNow(clock.now());
  }

  async function advanceClocks(durationMs) {
    const body = JSON.stringify({ now: addMilliseconds(clock.now(), durationMs) });
    await fetch(`${config.apiUrl}/dev/clock`, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
    await fetch(`${config.apiUrl}/dev/jobs`, { method: 'POST' });
    clock.advanceTime(durationMs);
    await refreshPanel();
  }

  async function eraseDevice() {
    await clearIndexedDb();
    window.location.reload();
  }

  return (
    <details style={styles.panel} onToggle={refreshPanel}>
      <summary style={styles.summary}>dev</summary>
      <div style={styles.content}>
        <label>
          <input
            type="checkbox"
            defaultChecked={!connectivity.isOnline()}
            onChange={(event) => connectivity.setOnline(!event.target.checked)}
          />{' '}
          Offline
        </label>
        {Object.entries(toggles).map(([label, setToggle]) => (
          <label key={label}>
            <input type="checkbox" onChange={(event) => setToggle(event.target.checked)} /> {label}
          </label>
        ))}
        <strong>Phone and server clock: {formatInstant(now, 'America/Sao_Paulo', 'ddd HH:mm')} in São Paulo</strong>
        <div>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button key={label} onClick={() => advanceClocks(durationMs)}>
              {label}
            </button>
          ))}
        </div>
        <button onClick={eraseDevice}>Erase this phone</button>
        <PrinterPanel adapters={adapters} />
        <strong>Sent mail ({emails.length})</strong>
        {emails.map((email, index) => (
          <div key={index} style={styles.email}>{`To: ${email.to}\n${email.subject}\n\n${email.text}`}</div>
        ))}
      </div>
    </details>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    zIndex: 10000,
    transform: 'translateX(-50%)',
    borderRadius: '0 0 8px 8px',
    background: '#111827',
    color: '#fff',
    font: '13px sans-serif',
  },
  summary: { padding: '0 10px', fontSize: 11, textAlign: 'center', cursor: 'pointer' },
  content: { display: 'grid', gap: 8, width: 280, maxHeight: '80vh', padding: 12, overflow: 'auto' },
  email: { paddingTop: 8, borderTop: '1px solid #4b5563', whiteSpace: 'pre-wrap' },
};
