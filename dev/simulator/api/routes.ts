import { RefusalError, type Schemas } from '../contract';
import type { CraneModule } from '../craneModule';
import { faultCatalog } from '../data/faultCatalog';
import { signalDefinitions } from '../data/signalDefinitions';
import * as schemas from './requestSchemas';
import { parseInput } from './requestSchemas';

export interface RouteRequest {
  /** The value of the one placeholder in the path. */
  pathValue: string;
  query: Record<string, string>;
  body: unknown;
  role: Schemas['Role'];
}

export interface Route {
  access: 'public' | 'anyRole' | 'technician';
  restartsNetwork?: boolean;
  /** Returns JSON, a file, or undefined for status 204. */
  handle(module: CraneModule, request: RouteRequest): unknown;
}

const allowPublic = (handle: Route['handle']): Route => ({ access: 'public', handle });
const allowAnyRole = (handle: Route['handle']): Route => ({ access: 'anyRole', handle });
const allowTechnician = (handle: Route['handle']): Route => ({ access: 'technician', handle });
const restartNetworkAfter = (handle: Route['handle']): Route => ({
  access: 'technician',
  restartsNetwork: true,
  handle,
});

function serveLog(name: 'faults' | 'alarms' | 'runs' | 'trends'): Route {
  return allowAnyRole(({ logs }, { query }) =>
    logs[name].getPage(parseInput(schemas.logQuery, query).afterIndex),
  );
}

function deleteSet({ sets, state }: CraneModule, { pathValue: id }: RouteRequest): void {
  if (state.incompleteWrite?.backupSetId === id) {
    throw new RefusalError('READ_ONLY', `Set ${id} is the backup of an incomplete write`);
  }
  sets.deleteSet(id);
}

function commissionModule(module: CraneModule, { body }: RouteRequest): void {
  const { wifi, accessCodes, duty, ...settings } = parseInput(schemas.commissionRequest, body);
  if (module.state.commissioned) {
    throw new RefusalError('REVISION_CONFLICT', 'The module is already commissioned');
  }
  const codes = module.access.validateChange(accessCodes);
  // The duty write is the last step that can refuse, so a refusal changes nothing.
  module.duty.writeDuty({ revision: module.duty.getRecord().revision, duty });
  module.access.setCodes(codes);
  module.radio.setWifi(wifi);
  module.updateSettings(settings);
  module.state.commissioned = true;
}

/** By method and path, as the contract spells them. */
export const routes: Record<string, Route> = {
  'GET /status': allowPublic((module) => module.getStatus()),
  'POST /auth': allowPublic(({ access }, { body }) =>
    access.authenticate(parseInput(schemas.authRequest, body)),
  ),
  'GET /signals': allowAnyRole(() => ({ signals: signalDefinitions })),

  'GET /params': allowAnyRole(({ parameters }) => ({ parameters: parameters.getParameters() })),
  'GET /params/{code}': allowAnyRole(({ parameters }, { pathValue }) =>
    parameters.getParameter(pathValue),
  ),
  'PUT /params/{code}': allowTechnician(({ parameters, drive }, { pathValue, body }) =>
    parameters.writeValue(pathValue, parseInput(schemas.parameterWrite, body), drive.isRunning()),
  ),
  'GET /keypad': allowAnyRole(({ keypad }) => keypad.getState()),
  'POST /keypad': allowAnyRole(({ keypad }, { body, role }) =>
    keypad.pressKey(parseInput(schemas.keypadPress, body), role),
  ),

  'GET /fault': allowAnyRole(({ drive }) => drive.getActiveFaults()),
  'GET /fault/catalog': allowAnyRole(() => ({ entries: faultCatalog })),
  'POST /fault/reset': allowAnyRole(({ drive }, { body }) =>
    drive.resetFault(parseInput(schemas.faultResetRequest, body).code),
  ),

  'GET /log/faults': serveLog('faults'),
  'GET /log/alarms': serveLog('alarms'),
  'GET /log/runs': serveLog('runs'),
  'GET /trend': serveLog('trends'),
  'GET /trend/{id}': allowAnyRole(({ logs }, { pathValue }) =>
    logs.trends.encodeFile(parseInput(schemas.integerText, pathValue)),
  ),
  'GET /usage': allowAnyRole((module) => module.getUsage()),
  'GET /duty': allowAnyRole(({ duty }) => duty.getRecord()),
  'PUT /duty': allowTechnician(({ duty }, { body }) =>
    duty.writeDuty(parseInput(schemas.dutyWrite, body)),
  ),

  'GET /inspections': allowAnyRole(({ inspections }, { query }) =>
    inspections.getPage(parseInput(schemas.inspectionQuery, query).afterRevision),
  ),
  'PUT /inspections/{id}': allowTechnician(({ inspections }, { pathValue, body }) =>
    inspections.writeInspection(
      parseInput(schemas.recordId, pathValue),
      parseInput(schemas.inspectionWrite, body),
    ),
  ),
  'DELETE /inspections/{id}': allowTechnician(({ inspections }, { pathValue, query }) => {
    const { storeId, revision } = parseInput(schemas.inspectionDeleteQuery, query);
    return inspections.deleteInspection(parseInput(schemas.recordId, pathValue), storeId, revision);
  }),

  'GET /sets': allowAnyRole(({ sets }) => sets.listSets()),
  'GET /sets/{id}': allowAnyRole(({ sets }, { pathValue }) => sets.getSet(pathValue)),
  'PUT /sets/{id}': allowTechnician(({ sets }, { pathValue, body }) =>
    sets.writeSet({
      ...parseInput(schemas.parameterSetWrite, body),
      id: parseInput(schemas.recordId, pathValue),
    }),
  ),
  'PATCH /sets/{id}': allowTechnician(({ sets }, { pathValue, body }) =>
    sets.writeSet({ ...sets.getSet(pathValue), ...parseInput(schemas.parameterSetRename, body) }),
  ),
  'DELETE /sets/{id}': allowTechnician(deleteSet),

  'PATCH /settings': allowTechnician((module, { body }) =>
    module.updateSettings(parseInput(schemas.settingsPatch, body)),
  ),
  'PUT /wifi': restartNetworkAfter(({ radio }, { body }) =>
    radio.setWifi(parseInput(schemas.wifiSettings, body)),
  ),
  'PUT /access-codes': restartNetworkAfter(({ access }, { body }) =>
    access.setCodes(access.validateChange(parseInput(schemas.accessCodesWrite, body))),
  ),
  'POST /commission': restartNetworkAfter(commissionModule),
};
