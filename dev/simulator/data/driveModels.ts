export const driveModels = {
  'HV4-4031': { ratedCurrentA: 31, noLoadCurrentA: 12.4, lineResistanceOhm: 0.403 },
  'HV4-4014': { ratedCurrentA: 14, noLoadCurrentA: 5.6, lineResistanceOhm: 1.152 },
};

export type DriveModel = keyof typeof driveModels;
