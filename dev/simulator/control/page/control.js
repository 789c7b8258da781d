const refreshIntervalMs = 500;

async function fetchJson(path, options) {
  const response = await fetch(path, options);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

function showMessage(text, tone = '') {
  const message = document.querySelector('#message');
  message.textContent = text;
  message.dataset.tone = tone;
}

function readField(field) {
  if (field.type === 'checkbox') return field.checked;
  return field.type === 'number' ? field.valueAsNumber : field.value;
}

async function submitAction(event) {
  event.preventDefault();
  const { target: form, submitter: button } = event;
  const { action, enabled, timeMs } = button.dataset;
  const body = Object.fromEntries(
    [...form.querySelectorAll('[name]')].map((field) => [field.name, readField(field)]),
  );
  if (enabled) body.isEnabled = enabled === 'true';
  if (timeMs) body.timeMs = Number(timeMs);
  try {
    await fetchJson(`${form.closest('section').dataset.path}/${action}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    showMessage(`Done: ${button.textContent.trim()}`);
  } catch (error) {
    showMessage(error.message, 'danger');
  }
}

function createCraneSection(serial, faults) {
  const section = document.querySelector('#crane').content.firstElementChild.cloneNode(true);
  section.dataset.path = `cranes/${serial}`;
  for (const { code, kind, name } of faults) {
    const option = Object.assign(document.createElement('option'), {
      value: code,
      textContent: `${code} · ${name}`,
    });
    section.querySelector(`[data-kind="${kind}"]`).append(option);
  }
  return section;
}

function getCraneState({ hasPower, faultCode, isRunning }) {
  if (!hasPower) return { text: 'No power', tone: 'danger' };
  if (faultCode) return { text: `Fault ${faultCode}`, tone: 'danger' };
  return isRunning ? { text: 'Running', tone: 'running' } : { text: 'Stopped', tone: '' };
}

function renderCrane(section, crane) {
  const { outputFrequency, outputCurrent, dcBusVoltage, load } = crane.signals;
  const state = getCraneState(crane);
  const fields = {
    name: crane.craneName,
    state: [state.text, ...crane.alarmCodes.map((code) => `alarm ${code}`)].join(', '),
    identity: `${crane.serial} · ${crane.driveModel} · ${crane.commissioned ? 'commissioned' : 'not commissioned'}`,
    logins: `${crane.ssid} · password ${crane.wifiPassword} · operator ${crane.operatorCode} · technician ${crane.technicianCode}`,
    readings: `${outputFrequency.toFixed(1)} Hz · ${outputCurrent.toFixed(1)} A · ${dcBusVoltage} V · ${load}% load`,
  };
  for (const [name, text] of Object.entries(fields)) {
    const element = section.querySelector(`[data-field="${name}"]`);
    // Replacing unchanged text would clear a selection that the user is copying.
    if (element.textContent !== text) element.textContent = text;
  }
  section.querySelector('.badge').dataset.tone = state.tone;
}

function renderLink({ joinedSerial, isTrafficDropped, latencyMs, bytesPerSecond }) {
  document.querySelector('#link [data-field="summary"]').textContent = [
    joinedSerial ? `Joined to ${joinedSerial}` : 'No network joined',
    isTrafficDropped ? 'traffic dropped' : 'traffic flowing',
    `${latencyMs} ms latency`,
    bytesPerSecond ? `${bytesPerSecond} bytes per second` : 'no bandwidth limit',
  ].join(' · ');
}

async function refreshState(sections) {
  try {
    const state = await fetchJson('state');
    renderLink(state);
    state.cranes.forEach((crane, index) => renderCrane(sections[index], crane));
  } catch {
    document.querySelector('#link [data-field="summary"]').textContent =
      'The simulator does not answer.';
  }
  setTimeout(() => refreshState(sections), refreshIntervalMs);
}

async function startPage() {
  const [faults, { cranes }] = await Promise.all([fetchJson('faults'), fetchJson('state')]);
  const sections = cranes.map(({ serial }) => createCraneSection(serial, faults));
  document.querySelector('main').append(...sections);
  document.addEventListener('submit', submitAction);
  await refreshState(sections);
}

startPage().catch((error) => showMessage(error.message, 'danger'));
