import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { requireOptionalNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

/**
 * The link to Android Auto or CarPlay, through modules/car-display. In a build without that module
 * no car ever connects. Sizes are screen points, colours are `#RRGGBB`, and a glyph is one character
 * of the Material icon font.
 *
 * @typedef {object} CarLinkDriver
 * @property {(onEvent: (name: string, event: object) => void) => void} listen Sets the one listener
 *   for CarEvents. It hears of a car that is already connected.
 * @property {(name: string, part: unknown) => void} send Replaces one of the CarParts. A car that
 *   has just connected has none.
 *
 * @typedef {object} CarEvents
 * @property {{}} onConnect
 * @property {{}} onDisconnect
 * @property {{width, height}} onResize The part of the map that the car's own controls leave clear.
 * @property {{id}} onButton Also `closeSearch` and `end`, when the car itself does that.
 * @property {{dx, dy}} onPan How far to move the camera to the right and down.
 * @property {{factor}} onPinch Only Android Auto.
 * @property {{text}} onSearchText
 * @property {{id}} onPick A row of the search.
 * @property {{uri}} onNavigate A `geo:` link. Only Android Auto.
 * @property {{}} onTestDrive Drives are to be simulated, until it disconnects. Only Android Auto.
 * @property {{lat, lon, timeMs, speedMs, headingDeg, accuracyM}} onFix The last three may be null.
 *
 * @typedef {object} CarParts
 * @property {{lat, lon, zoom, headingDeg, glideMs}} setCamera
 * @property {{urlTemplate} | null} setTiles What lies over the aerial map.
 * @property {string} setCaption Small print in the map's corner.
 * @property {Drawing} setRoute
 * @property {Drawing} setIncidents
 * @property {Sign | null} setVehicle
 * @property {boolean} setLocating Whether to send `onFix` each second.
 * @property {{barButtons: Button[], mapButtons: Button[]}} setControls Up to four, and three.
 * @property {{glyph, title, text, buttons: Button[]} | null} setNotice With one or two buttons.
 * @property {Trip | null} setTrip
 * @property {{hint, text, isLoading, emptyText, rows: {id, glyph, title, text}[]} | null} setSearch
 *
 * @typedef {{lines: {points, color, width, zIndex}[], signs: Sign[]}} Drawing
 * @typedef {{lat, lon, glyph, color, headingDeg}} Sign With a heading, it is round and turns.
 * @typedef {{id, label, glyph}} Button It shows its label only where its glyph is null.
 * @typedef {{value: number, unit: 'm' | 'km' | 'ft' | 'mi'}} Distance
 * @typedef {{type, exit, glyph, text, distance: Distance | null, inS}} Turn Its type is a step's,
 *   or `none` while the car is not on the route.
 * @typedef {{name, lat, lon, turn: Turn, after: Turn | null, remaining: Distance, remainingS,
 *   isDelayed, warning: string | null}} Trip
 */

const EVENTS = [
  'onConnect',
  'onDisconnect',
  'onResize',
  'onButton',
  'onPan',
  'onPinch',
  'onSearchText',
  'onPick',
  'onNavigate',
  'onTestDrive',
  'onFix',
];

const native = requireOptionalNativeModule('CarDisplay');

// With no screen, Android runs timers and requests only during a task. The module ends this one.
if (native) AppRegistry.registerHeadlessTask('CarDisplay', () => () => new Promise(() => {}));

const note = (error) => console.warn(`The car will show no icons: ${error.message}`);

let isConnected = false;

export const isCarConnected = () => isConnected;

/** @type {CarLinkDriver} */
export const carLink = {
  async listen(onEvent) {
    if (!native) return;
    for (const name of EVENTS) {
      native.addListener(name, (event) => {
        isConnected = name === 'onConnect' || (isConnected && name !== 'onDisconnect');
        onEvent(name, event);
      });
    }
    await MaterialIcons.loadFont().catch(note);
    native.start();
  },

  send: (name, part) => native[name](part),
};
