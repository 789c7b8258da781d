import type { DriveStatus } from '../drive/driveStatus';
import {
  findFaultDefinition,
  formatFaultTitle,
  type ActiveFaults,
  type FaultDefinition,
  type FaultLogEntry,
} from '../drive/faults';
import type { Formatter } from '../format/formatter';
import type { UsageCounters } from '../history/usageCounters';
import type { ServiceLifeAssessment } from '../serviceLife/serviceLifeAssessment';
import { describeRemainingLife } from '../serviceLife/serviceLifeText';
import type { SavedModule } from './savedModule';

const recentFaultCount = 5;

/** Has no field for a password, an access code or a token. An undefined field has not been read. */
export interface Diagnostics {
  appVersion: string;
  phoneSystem: string;
  createdAtMs: number;
  module: SavedModule;
  /** Null while not connected. */
  clockOffsetS: number | null;
  /** Null while readings are stale. */
  driveStatus: DriveStatus | null;
  activeFaults?: ActiveFaults;
  /** Oldest first. */
  faultLogEntries?: readonly FaultLogEntry[];
  faultCatalog?: readonly FaultDefinition[];
  usage?: UsageCounters;
  serviceLife: ServiceLifeAssessment | null;
}

function describeDrive({ driveStatus }: Diagnostics): string {
  if (!driveStatus) return 'No live reading. What follows is the phone’s last copy.';
  if (driveStatus.hasFault) return 'Fault';
  return driveStatus.isRunning ? 'Run' : 'Stop';
}

function listRecentFaults(diagnostics: Diagnostics, formatter: Formatter): string[] {
  const { faultLogEntries = [], faultCatalog = [] } = diagnostics;
  const lines = faultLogEntries.slice(-recentFaultCount).map((entry) => {
    const definition = findFaultDefinition(faultCatalog, entry);
    const title = definition ? formatFaultTitle(definition) : entry.code;
    return `${formatter.formatFullDateTime(entry.occurredAt)}  ${title}`;
  });
  return lines.length > 0 ? ['', 'Latest faults', ...lines.reverse()] : [];
}

/** Plain text for a message to technical support. */
export function createDiagnosticsSummary(diagnostics: Diagnostics, formatter: Formatter): string {
  const { module, activeFaults, usage, serviceLife, clockOffsetS } = diagnostics;
  const { formatCalendarDate, formatCount, formatFullDateTime, formatQuantity } = formatter;
  const listTitles = (faults: FaultDefinition[]) =>
    faults.map(formatFaultTitle).join(', ') || 'None';

  const fields = {
    Created: formatFullDateTime(diagnostics.createdAtMs),
    App: `${diagnostics.appVersion} on ${diagnostics.phoneSystem}`,
    Crane: module.craneName,
    Serial: module.serial,
    'Drive model': module.driveModel,
    Firmware: module.firmware,
    Installed: module.installDate && formatCalendarDate(module.installDate, 'long'),
    'Module clock minus phone clock': clockOffsetS === null ? null : `${clockOffsetS} s`,
    Drive: describeDrive(diagnostics),
    'Active fault': activeFaults && listTitles(activeFaults.fault ? [activeFaults.fault] : []),
    'Active alarms': activeFaults && listTitles(activeFaults.alarms),
    'Incomplete set write': module.incompleteWrite?.setName,
    Usage:
      usage &&
      `${formatQuantity(usage.runSeconds / 3600, 'h', 1).text} in ${formatCount(usage.runCount, 'run')}`,
    'Service life': serviceLife && describeRemainingLife(serviceLife).text,
  };
  const lines = Object.entries(fields).flatMap(([label, text]) =>
    text ? `${label}: ${text}` : [],
  );
  return ['Hoistline diagnostics', ...lines, ...listRecentFaults(diagnostics, formatter)].join(
    '\n',
  );
}
