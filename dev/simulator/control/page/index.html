<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hoistline simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="control.css" />
    <script type="module" src="control.js"></script>
  </head>
  <body>
    <header>
      <h1>Hoistline simulator</h1>
      <p id="message" role="status"></p>
    </header>
    <main>
      <section data-path="link" id="link">
        <h2>Phone link</h2>
        <p data-field="summary"></p>
        <form>
          <button data-action="drop-traffic" data-enabled="true">Drop all traffic</button>
          <button data-action="drop-traffic" data-enabled="false">Resume traffic</button>
          <button data-action="corrupt-stream">Send a malformed sample</button>
          <button data-action="truncate-trend">Truncate the next trend</button>
          <button data-action="clear-faults">Clear all link faults</button>
        </form>
        <form>
          <label
            >Latency (ms) <input name="latencyMs" type="number" min="0" value="300" required
          /></label>
          <button data-action="latency">Set latency</button>
          <label
            >Bytes per second (0: no limit)
            <input name="bytesPerSecond" type="number" min="0" value="10000" required
          /></label>
          <button data-action="bandwidth">Set bandwidth</button>
        </form>
        <form>
          <label>Path starts with <input name="pathPrefix" value="/params" /></label>
          <button data-action="lose-response">Lose the next response</button>
          <button data-action="corrupt-response">Corrupt the next response</button>
          <label
            >Moment
            <select name="moment">
              <option>before</option>
              <option>after</option>
            </select></label
          >
          <label
            >Write number <input name="writeNumber" type="number" min="1" value="1" required
          /></label>
          <button data-action="drop-at-write">Drop the connection</button>
        </form>
      </section>
    </main>
    <template id="crane">
      <section>
        <h2><span data-field="name"></span> <span data-field="state" class="badge"></span></h2>
        <p data-field="identity"></p>
        <p data-field="logins"></p>
        <p data-field="readings" class="readings"></p>
        <form>
          <label
            >Direction
            <select name="direction">
              <option>up</option>
              <option>down</option>
            </select></label
          >
          <label
            >Load (%) <input name="loadPct" type="number" min="0" max="200" value="60" required
          /></label>
          <button data-action="start-run">Start run</button>
          <button data-action="release-run-command">Ramp down</button>
          <button data-action="stop-run">Stop at once</button>
        </form>
        <form>
          <button data-action="automatic-lifts" data-enabled="true">Automatic lifts on</button>
          <button data-action="automatic-lifts" data-enabled="false">Automatic lifts off</button>
        </form>
        <form>
          <label
            >Fault
            <select name="code" data-kind="fault"></select
          ></label>
          <label class="check"
            ><input name="isPersistent" type="checkbox" /> Returns after a reset</label
          >
          <button data-action="raise-fault">Raise fault</button>
          <button data-action="clear-fault">Clear fault</button>
        </form>
        <form>
          <label
            >Alarm
            <select name="code" data-kind="alarm"></select
          ></label>
          <button data-action="raise-alarm">Raise alarm</button>
          <button data-action="clear-alarms">Clear alarms</button>
        </form>
        <form>
          <button data-action="power-off">Power off</button>
          <button data-action="power-on">Power on</button>
          <button data-action="roam">Put behind the phone's SSID</button>
        </form>
        <details>
          <summary>More</summary>
          <form>
            <label>Parameter <input name="code" value="B05-01" required /></label>
            <label
              >Value <input name="value" type="number" step="any" value="4.5" required
            /></label>
            <button data-action="set-parameter">Store now</button>
            <button data-action="substitute-write">Store in place of the next write</button>
          </form>
          <form>
            <label
              >Log
              <select name="log">
                <option>faults</option>
                <option>alarms</option>
                <option>runs</option>
                <option>trends</option>
              </select></label
            >
            <button data-action="reset-log">Reset log</button>
            <button data-action="reset-inspections">Reset inspections</button>
          </form>
          <form>
            <button data-action="run-command" data-enabled="true">Hold run command</button>
            <button data-action="run-command" data-enabled="false">Release run command</button>
            <button data-action="storage-full" data-enabled="true">Fill storage</button>
            <button data-action="storage-full" data-enabled="false">Free storage</button>
            <button data-action="set-clock" data-time-ms="0">Set clock to 1970</button>
            <button data-action="expire-tokens">Expire tokens</button>
            <button data-action="restore-factory-access">Restore factory network and codes</button>
          </form>
        </details>
      </section>
    </template>
  </body>
</html>
