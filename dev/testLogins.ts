/** The factory values with which every simulated crane starts. */
export const testLogins = {
  wifiPassword: 'hoistline-dev',
  operatorCode: '1357',
  technicianCode: '2468',
};
