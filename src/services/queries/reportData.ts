import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import type { ModuleReportData } from '../../utils/report/serviceReport';
import type { Services } from '../createServices';
import type { Copy } from '../storage/copyStore';
import { createCopiedQueryOptions, type CopiedResource } from './copiedResource';
import { dutyResource } from './duty';
import { faultCatalogResource } from './faultCatalog';
import { faultLogResources, runLogResource } from './logs';
import { createParametersQueryOptions } from './parameters';
import { commissioningSetResource } from './parameterSets';
import { usageResource } from './usage';

/** Never rejects: a part that cannot be read is the phone's copy, or null without one. */
export async function readReportData(
  services: Services,
  queryClient: QueryClient,
  moduleSerial: string,
): Promise<ModuleReportData> {
  let isCurrent = Boolean(services.session.findConnection(moduleSerial));

  async function readQuery<Value>(
    options: FetchQueryOptions<Copy<Value>, Error, Copy<Value>, string[]>,
  ) {
    try {
      return await queryClient.fetchQuery(options);
    } catch {
      isCurrent = false;
      return queryClient.getQueryData<Copy<Value>>(options.queryKey) ?? null;
    }
  }

  const readResource = <Value>(resource: CopiedResource<Value>) =>
    readQuery<Value>(createCopiedQueryOptions(services, moduleSerial, resource));

  const [duty, usage, runLog, faultLog, faultCatalog, commissioningSet, parameters] =
    await Promise.all([
      readResource(dutyResource),
      readResource(usageResource),
      readResource(runLogResource),
      readResource(faultLogResources.fault),
      readResource(faultCatalogResource),
      readResource(commissioningSetResource),
      readQuery(createParametersQueryOptions(services, moduleSerial)),
    ]);
  return { duty, usage, runLog, faultLog, faultCatalog, commissioningSet, parameters, isCurrent };
}
