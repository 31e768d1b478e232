import { isTimezone, listTimezones } from '../time/index.js';

/** The IANA zones of Brazil, with the most used one first and the others from east to west. */
export const BRAZILIAN_TIMEZONES = [
  'America/Sao_Paulo',
  'America/Noronha',
  'America/Recife',
  'America/Maceio',
  'America/Fortaleza',
  'America/Bahia',
  'America/Araguaina',
  'America/Belem',
  'America/Santarem',
  'America/Campo_Grande',
  'America/Cuiaba',
  'America/Manaus',
  'America/Boa_Vista',
  'America/Porto_Velho',
  'America/Rio_Branco',
  'America/Eirunepe',
];

// Leaves out legacy aliases such as Brazil/East and Etc/GMT+3.
const CITY_TIMEZONE = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export function listForeignTimezones() {
  return listTimezones().filter((name) => CITY_TIMEZONE.test(name) && !BRAZILIAN_TIMEZONES.includes(name));
}

export function getDefaultTimezone(deviceTimezone) {
  return deviceTimezone && isTimezone(deviceTimezone) ? deviceTimezone : BRAZILIAN_TIMEZONES[0];
}
