import type { Airframe } from '../airframes';
import { inTurn } from '../random';

export const PICTURE_SIZE = { width: 420, height: 280 };

const SKIES = [
  ['#3f7fd0', '#cfe5f7'],
  ['#5f7fb5', '#f6d3ae'],
  ['#7b93ad', '#e3eaf0'],
  ['#2563b8', '#a9d2f2'],
];
const FOUR_ENGINED = ['A388', 'B748', 'BLCF', 'IL96', 'A124', 'K35R', 'R135', 'C17'];

function engine(x: number, y: number, paint: string): string {
  return `<g transform="translate(${x} ${y})"><path d="M0 -8h20l12 4v8l-12 4H0z" fill="${paint}"/>
    <ellipse rx="2.5" ry="8" fill="#39424f"/></g>`;
}

/** A jet from the side, nose to the left, around the origin. */
function jet({ fleet, registration }: Airframe): string {
  const isBizjet = fleet.build === 'bizjet';
  const half = fleet.build === 'widebody' ? 18 : 15;
  const body = fleet.isMilitary ? '#9aa4af' : '#fbfcfe';
  const livery = fleet.isMilitary ? '#7c8793' : `hsl(${(parseInt(fleet.operator, 36) * 47) % 360}, 62%, 36%)`;
  const engines = isBizjet
    ? engine(68, -10, livery)
    : engine(-46, half + 12, livery) +
      (FOUR_ENGINED.includes(fleet.typeCode) ? engine(-6, half + 28, livery) : '');
  const windows = `<path d="M-122 -4H${isBizjet ? 20 : 95}" stroke="#39424f" stroke-width="4.5"
    stroke-dasharray="${isBizjet ? '6 14' : '2.6 4'}"/>`;
  return `
    <path d="M-15 -8L48 ${-half - 17}h11L28 -8z" fill="#aab4c0"/>
    <path d="M100 ${2 - half}L150 -74h20L154 -10z" fill="${livery}"/>
    <path d="M-176 5Q-162 ${-half} -128 ${-half}H105L174 -12v5Q125 ${half} 72 ${half}H-135Q-172 ${half} -176 5z" fill="${body}"/>
    <path d="M-174 8H135Q102 ${half} 72 ${half}H-135Q-166 ${half} -174 8z" fill="#1b2a40" opacity=".14"/>
    <path d="M-165 -4l7 -5h11v5z" fill="#39424f"/>
    ${fleet.isMilitary ? '' : windows}
    <path d="${isBizjet ? 'M146 -72l30 -7h12l-16 9z' : 'M135 -5l36 13h13l-22 -15z'}" fill="#b9c2cd"/>
    ${engines}
    <path d="M-42 ${half - 6}L58 ${half + 32}h15L24 ${half - 5}z" fill="#b9c2cd"/>
    <text x="62" y="6.5" font-family="sans-serif" font-size="7" fill="#39424f">${registration}</text>`;
}

/** An SVG picture of the airframe climbing through a sky. */
export function drawAircraft(airframe: Airframe): string {
  const variant = parseInt(airframe.icao24, 16);
  const [zenith, horizon] = inTurn(SKIES, variant);
  const { width, height } = PICTURE_SIZE;
  const clouds = [0, 1, 2, 3].map((index) => {
    const x = (variant * 37 + index * 131) % width;
    return `<ellipse cx="${x}" cy="${190 + index * 27}" rx="${120 + index * 30}" ry="30" fill="url(#cloud)"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <radialGradient id="cloud">
      <stop stop-color="#fff" stop-opacity=".7"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    ${clouds.join('')}
    <g transform="translate(${width / 2} ${height / 2}) rotate(${3 + (variant % 5)})">${jet(airframe)}</g>
  </svg>`;
}
