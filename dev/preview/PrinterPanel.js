import { useState } from 'react';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Sets the fake printer's mode and shows its latest jobs. */
export default function PrinterPanel({ adapters: { config, camera } }) {
  const [printer, setPrinter] = useState(null);
  const printerUrl = `${config.apiUrl}/dev/printer`;

  async function refreshPrinter() {
    const response = await fetch(printerUrl);
    setPrinter(await response.json());
  }

  async function setMode(mode) {
    const body = JSON.stringify({ mode });
    await fetch(printerUrl, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
    await refreshPrinter();
  }

  function renderJob({ images, text }) {
    if (images.length === 0) return <pre style={styles.text}>{text}</pre>;
    return images.map((image, index) => (
      <img
        key={index}
        src={`data:image/png;base64,${image}`}
        alt="Printed label"
        style={styles.image}
        onClick={() => camera.showQrCode(text.match(UUID_PATTERN)[index])}
      />
    ));
  }

  return (
    <details onToggle={refreshPrinter}>
      <summary style={styles.summary}>Fake printer</summary>
      {printer && (
        <div style={styles.content}>
          <select aria-label="Printer mode" value={printer.mode} onChange={(event) => setMode(event.target.value)}>
            {printer.modes.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
          <button onClick={refreshPrinter}>Show latest jobs</button>
          <span>Click a label to show its QR code to the camera.</span>
          {printer.jobs.map((job, index) => (
            <div key={index}>{renderJob(job)}</div>
          ))}
        </div>
      )}
    </details>
  );
}

const styles = {
  summary: { fontWeight: 'bold', cursor: 'pointer' },
  content: { display: 'grid', gap: 8, paddingTop: 8 },
  image: { width: '100%', cursor: 'pointer' },
  text: { margin: 0, fontSize: 10, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
};
