export { createControlHandler } from './control/controlHandler';
export { createCrane, type SimulatedCrane } from './crane';
export type { CraneOptions } from './craneOptions';
export { cranePresets } from './cranePresets';
export { driveModels, type DriveModel } from './data/driveModels';
export { faultCatalog } from './data/faultCatalog';
export { createParameterTable, type ParameterDefinition } from './data/parameterTable';
export { signalDefinitions, type SignalId } from './data/signalDefinitions';
export type { RunOptions } from './drive/drive';
export {
  certificateDirectory,
  createCertificateAuthority,
  issueCertificate,
  loadDevelopmentAuthority,
  type CertificateWithKey,
} from './link/certificates';
export type { RequestFilter, WriteInterruption } from './link/linkFaults';
export { startPhoneLink, type PhoneLink, type PhoneLinkOptions } from './link/phoneLink';
export type { RecordedRun } from './records/history';
export type { InspectionInput } from './records/inspectionStore';
export type { LoggedRequest } from './requestLog';
