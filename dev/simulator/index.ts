export { createControlHandler } from './control/controlHandler';
export { createCrane, type SimulatedCrane } from './crane';
export type { CraneOptions } from './craneOptions';
export { cranePresets } from './cranePresets';
export { signalDefinitions } from './data/signalDefinitions';
export {
  createCertificateAuthority,
  issueCertificate,
  type CertificateWithKey,
} from './link/certificates';
export { startPhoneLink, type PhoneLink } from './link/phoneLink';
export type { InspectionInput } from './records/inspectionStore';
