import { BASQUE_COUNTRY, BRUSSELS, CATALONIA, WALLONIA } from './outlines.js';

/**
 * @typedef {object} CountryRow
 * @property {string} name As it stands in the middle of a sentence.
 * @property {string} roads Which it reports on.
 * @property {string} source
 * @property {string} [licence]
 * @property {string} url
 * @property {'datex' | 'autobahn' | 'digitraffic' | 'gddkia'} format
 * @property {number} everyS How often it is read.
 * @property {string} zone The time zone of any hours that it gives without one.
 * @property {number[]} bbox It covers what lies both in this box and within the country's borders.
 * @property {number[][][]} [except] The outlines of the parts that it leaves out.
 */

/** @type {Record<string, CountryRow>} The road authorities' open feeds, by ISO country code. */
export const COUNTRIES = {
  DE: {
    name: 'Germany',
    roads: 'motorways',
    source: 'Die Autobahn GmbH des Bundes',
    url: 'https://verkehr.autobahn.de/o/autobahn/',
    format: 'autobahn',
    everyS: 300,
    zone: 'Europe/Berlin',
    bbox: [5.8, 47.2, 15.1, 55.1],
  },
  NL: {
    name: 'the Netherlands',
    roads: 'main roads',
    source: 'NDW',
    licence: 'CC0',
    url: 'https://opendata.ndw.nu/actueel_beeld.xml.gz',
    format: 'datex',
    everyS: 120,
    zone: 'Europe/Amsterdam',
    bbox: [3.3, 50.7, 7.3, 53.6],
  },
  FR: {
    name: 'France',
    roads: 'toll-free national roads',
    source: 'Bison Futé',
    licence: 'Licence Ouverte 2.0',
    url: 'https://tipi.bison-fute.gouv.fr/bison-fute-ouvert/publicationsDIR/Evenementiel-DIR/grt/RRN/content.xml',
    format: 'datex',
    everyS: 300,
    zone: 'Europe/Paris',
    bbox: [-5.2, 42.3, 8.3, 51.1],
  },
  ES: {
    name: 'Spain',
    roads: 'roads between towns',
    source: 'Dirección General de Tráfico',
    licence: 'CC BY',
    url: 'https://nap.dgt.es/datex2/v3/dgt/SituationPublication/datex2_v37.xml',
    format: 'datex',
    everyS: 120,
    zone: 'Europe/Madrid',
    bbox: [-18.2, 27.6, 4.4, 43.8],
    except: [CATALONIA, BASQUE_COUNTRY],
  },
  BE: {
    name: 'Flanders',
    roads: 'main roads',
    source: 'Vlaams Verkeerscentrum',
    licence: 'Modellicentie Gratis Hergebruik',
    url: 'https://www.verkeerscentrum.be/uitwisseling/datex2v3full',
    format: 'datex',
    everyS: 120,
    zone: 'Europe/Brussels',
    bbox: [2.5, 50.68, 5.95, 51.51],
    except: [WALLONIA, BRUSSELS],
  },
  LU: {
    name: 'Luxembourg',
    roads: 'motorways',
    source: 'CITA',
    licence: 'CC0',
    url: 'https://cita.lu/info_trafic/datex/situationrecord36',
    format: 'datex',
    everyS: 120,
    zone: 'Europe/Luxembourg',
    bbox: [5.7, 49.4, 6.6, 50.2],
  },
  FI: {
    name: 'Finland',
    roads: 'state roads',
    source: 'Fintraffic / digitraffic.fi',
    licence: 'CC BY 4.0',
    url: 'https://tie.digitraffic.fi/api/traffic-message/v2/',
    format: 'digitraffic',
    everyS: 120,
    zone: 'Europe/Helsinki',
    bbox: [20.5, 59.7, 31.6, 70.1],
  },
  PL: {
    name: 'Poland',
    roads: 'national roads',
    source: 'GDDKiA',
    licence: 'CC0',
    url: 'https://www.archiwum.gddkia.gov.pl/dane/zima_html/utrdane.xml',
    format: 'gddkia',
    everyS: 300,
    zone: 'Europe/Warsaw',
    bbox: [14.1, 49, 24.2, 54.9],
  },
};
