import type { WifiCredentials, WifiNetwork } from '../../../src/services/deviceAdapters';
import type { SimulatedCrane } from '../crane';

interface AccessPoint extends WifiCredentials {
  crane: SimulatedCrane;
}

/** The networks that one phone sees, and the one that it has joined. */
export function createPhoneWifi(cranes: readonly SimulatedCrane[], onJoinEnded: () => void) {
  let joined: AccessPoint | null = null;
  let lastJoined: AccessPoint | null = null;
  /** A crane that answers under the credentials of another, and wins the join. */
  let roamingTarget: AccessPoint | null = null;

  function listAccessPoints(): AccessPoint[] {
    const accessPoints = cranes
      .map((crane) => ({ ...crane.getWifi(), crane }))
      .sort(
        (left, right) => right.crane.module.radio.signalDbm - left.crane.module.radio.signalDbm,
      );
    return [...(roamingTarget ? [roamingTarget] : []), ...accessPoints].filter(({ crane }) =>
      crane.module.radio.isNetworkUp(),
    );
  }

  function leaveNetwork(): void {
    joined = null;
    onJoinEnded();
  }

  function joinFirstMatch(matchesSsid: (ssid: string) => boolean, password: string): boolean {
    const target = listAccessPoints().find(
      (point) => matchesSsid(point.ssid) && point.password === password,
    );
    if (target?.crane !== joined?.crane) leaveNetwork();
    if (!target) return false;
    joined = lastJoined = target;
    return true;
  }

  return {
    /** One entry for each SSID. A crane without power is absent. */
    scanNetworks(): WifiNetwork[] {
      return listAccessPoints()
        .filter(
          (point, index, points) => points.findIndex(({ ssid }) => ssid === point.ssid) === index,
        )
        .map(({ ssid, crane }) => ({ ssid, signalDbm: crane.module.radio.signalDbm }));
    },
    /** A failed join leaves the current network too. */
    joinNetwork: ({ ssid, password }: WifiCredentials) =>
      joinFirstMatch((candidate) => candidate === ssid, password),
    /** Joins the strongest network that has the prefix and the password. */
    joinNetworkByPrefix: (ssidPrefix: string, password: string) =>
      joinFirstMatch((ssid) => ssid.startsWith(ssidPrefix), password),
    leaveNetwork,
    getJoinedCrane: () => joined?.crane ?? null,
    roamTo(crane: SimulatedCrane): void {
      if (!lastJoined) {
        throw new Error(`roamTo(${crane.serial}) needs an earlier join, whose SSID it takes`);
      }
      roamingTarget = { ...lastJoined, crane };
      if (joined) joined = roamingTarget;
    },
    /** Ends `roamTo`. A phone that has roamed returns to the owner of the SSID, if it is up. */
    endRoaming(): void {
      const roamedPoint = joined === roamingTarget ? joined : null;
      roamingTarget = null;
      if (!roamedPoint) return;
      joined = listAccessPoints().find(({ ssid }) => ssid === roamedPoint.ssid) ?? null;
      if (!joined) leaveNetwork();
    },
    handleNetworkRestart(crane: SimulatedCrane): void {
      if (roamingTarget?.crane === crane) roamingTarget = null;
      if (joined?.crane === crane) leaveNetwork();
    },
  };
}
