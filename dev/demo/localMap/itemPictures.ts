/** The demo's goods, each drawn on an 800 × 600 stage whose floor is at y = 490. */

const staged = (wall: string, floor: string, thing: string) => `
  <radialGradient id="light" cy=".4" r=".6">
    <stop stop-color="#fff" stop-opacity=".6"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
  </radialGradient>
  <filter id="soft" y="-2" height="5"><feGaussianBlur stdDeviation="9"/></filter>
  <rect width="800" height="600" fill="${wall}"/><rect y="440" width="800" height="160" fill="${floor}"/>
  <rect width="800" height="600" fill="url(#light)"/>
  <ellipse cx="400" cy="492" rx="235" ry="13" opacity=".22" filter="url(#soft)"/>
  <g stroke-linecap="round" stroke-linejoin="round">${thing}</g>`;

export const each = <Value>(values: Value[], draw: (value: Value, index: number) => string) =>
  values.map(draw).join('');

const wheel = (x: number) => `<g transform="translate(${x} 386)" fill="none">
  ${each([0, 22, 45, 67, 90, 112, 135, 157], (deg) => `<path d="M-92 0H92" stroke="#9AA5AE" stroke-width="2" transform="rotate(${deg})"/>`)}
  <circle r="98" stroke="#252A31" stroke-width="13"/><circle r="89" stroke="#E9DCC3" stroke-width="6"/></g>`;

const leaf = ([deg = 0, scale = 1]: number[], index: number) => `
  <g transform="translate(400 385) rotate(${deg}) scale(${scale})">
    <path d="M0-110C-85-150-60-260 0-310C60-260 85-150 0-110" fill="${index % 2 ? '#2F7D4F' : '#45A067'}"/>
    <path d="M0 0V-275M0-160l-30-28M0-160l30-28M0-210l-22-24M0-210l22-24" stroke="#1F5C39" stroke-width="5"/></g>`;

const BOOK_COLORS = ['#23406B', '#C4452F', '#E7B23C', '#2F7464', '#7B4A83'];

export const ITEM_PICTURES = {
  bicycle: staged(
    '#CFE6EA',
    '#B7CDD1',
    `${wheel(240)}${wheel(560)}
    <path d="M240 386H385L522 255H338ZM385 386L328 228M560 386L510 215" fill="none" stroke="#D8402F" stroke-width="13"/>
    <path d="M328 228l-9-26M510 215l-9-30h38c34 0 34 48 0 48" fill="none" stroke="#4A525C" stroke-width="9"/>
    <path d="M282 190q40-8 78 6-30 16-72 10z" fill="#6B3F24" stroke="#6B3F24" stroke-width="8"/>
    <circle cx="385" cy="386" r="26" fill="#C5CBD2" stroke="#4A525C" stroke-width="5"/>
    <path d="M385 386l22 44m-16 0h34M240 376l145-16M240 396l145 16" stroke="#4A525C" stroke-width="5"/>`,
  ),
  armchair: staged(
    '#E9E1D6',
    '#CDB89E',
    `<path d="M285 420l-18 68M515 420l18 68" stroke="#6B4426" stroke-width="16"/>
    <rect x="262" y="115" width="276" height="280" rx="56" fill="#1F6F6B"/>
    ${each([335, 400, 465], (x) => `<path d="M${x} 190v0M${x} 255v0" stroke="#14504D" stroke-width="12"/>`)}
    <rect x="232" y="365" width="336" height="66" rx="22" fill="#185A57"/><rect x="268" y="322" width="264" height="66" rx="26" fill="#2E8A85"/>
    ${each([205, 519], (x) => `<rect x="${x}" y="262" width="76" height="166" rx="36" fill="#257C77"/>`)}
    <rect x="410" y="232" width="100" height="96" rx="20" fill="#EDB43F" transform="rotate(12 460 280)"/>`,
  ),
  guitar: staged(
    '#F3D9C4',
    '#DDBBA0',
    `<g transform="translate(345 395) rotate(28)">
    <path d="M0-150C95-150 80-80 68-55C58-30 108-10 108 40C108 122-108 122-108 40C-108-10-58-30-68-55C-80-80-95-150 0-150" fill="#E0A04E" stroke="#7A4320" stroke-width="8"/>
    <circle cy="-60" r="31" fill="#2B1A10" stroke="#A8672C" stroke-width="9"/><path d="M-15-88v-235h30v235z" fill="#4A2B18"/>
    ${each([-120, -152, -186, -222, -260, -298], (y) => `<path d="M-14 ${y}h28" stroke="#C9B89A" stroke-width="2"/>`)}
    <path d="M-31-368h62M-31-351h62M-31-334h62" stroke="#F4EBDD" stroke-width="8"/>
    <rect x="-21" y="-384" width="42" height="66" rx="8" fill="#7A4320"/><rect x="-42" y="22" width="84" height="18" rx="5" fill="#4A2B18"/>
    <path d="M-9 30v-380M-3 30v-395M3 30v-395M9 30v-380" stroke="#F4EBDD" stroke-width="1.3"/></g>`,
  ),
  lamp: staged(
    '#34425A',
    '#283245',
    `<path d="M428 268l112-66 150 285H400z" fill="#FFE9A8" opacity=".3"/>
    <path d="M300 470L225 295L420 145" fill="none" stroke="#E8ECF1" stroke-width="14"/><circle cx="225" cy="295" r="19" fill="#F0A92E"/>
    <path d="M215 490q0-42 85-42t85 42z" fill="#F0A92E"/>
    <g transform="translate(440 160) rotate(-30)"><circle cy="88" r="32" fill="#FFF6D6"/>
    <path d="M-26-38h52V8C68 22 86 56 88 88H-88C-86 56-68 22-26 8z" fill="#F0A92E" stroke="#F0A92E" stroke-width="8"/></g>`,
  ),
  camera: staged(
    '#F2DE9B',
    '#E0C574',
    `<path d="M325 240l28-62h94l28 62zM225 205h58v36h-58zM520 214h52v26h-52z" fill="#AEB6BF"/>
    <rect x="185" y="232" width="430" height="256" rx="30" fill="#D6DBE1"/><path d="M185 298h430v160H185z" fill="#262A30"/>
    <rect x="520" y="250" width="62" height="32" rx="6" fill="#3C5876"/><circle cx="240" cy="266" r="11" fill="#D8402F"/>
    <circle cx="400" cy="368" r="102" fill="#15181C" stroke="#C2C9D1" stroke-width="14"/>
    <circle cx="400" cy="368" r="62" fill="#1F4266" stroke="#343A42" stroke-width="12"/><circle cx="400" cy="368" r="26" fill="#0D1D30"/>
    <path d="M362 356q8-24 32-28" fill="none" stroke="#BFE0FF" stroke-width="8"/>`,
  ),
  plant: staged(
    '#F1DCDD',
    '#DFC0C0',
    `${each(
      [
        [-58, 0.78],
        [56, 0.8],
        [30, 0.98],
        [-28, 1],
        [2, 1.08],
      ],
      leaf,
    )}
    <path d="M325 385h150l-20 105H345z" fill="#C9693F"/><rect x="312" y="362" width="176" height="38" rx="9" fill="#DA7B4F"/>`,
  ),
  books: staged(
    '#DCE3D3',
    '#BFA98A',
    `${each(BOOK_COLORS, (color, index) => {
      const [x, y, width] = [
        215 + index * 14 + (index % 2) * 22,
        434 - index * 56,
        370 - index * 32,
      ];
      return `<g transform="translate(${x} ${y})"><rect width="${width}" height="55" rx="9" fill="${color}"/>
      <path d="M28 3v49M40 3v49M${width - 28} 3v49M85 22h${width - 160}M85 34h${width - 200}" stroke="#FBF3DF" stroke-width="4"/></g>`;
    })}<path d="M362 135h78v48q0 26-26 26h-26q-26 0-26-26z" fill="#fff"/><path d="M440 150c34 0 34 40 0 40" fill="none" stroke="#fff" stroke-width="10"/>`,
  ),
  toolbox: staged(
    '#D9DEE6',
    '#B5BCC8',
    `<path d="M325 250v-52h150v52" fill="none" stroke="#262A30" stroke-width="22"/>
    <path d="M185 330l36-80h358l36 80z" fill="#E04B3A" stroke="#E04B3A" stroke-width="14"/>
    <rect x="180" y="330" width="440" height="158" rx="14" fill="#C73728"/><path d="M180 336h440" stroke="#8E2015" stroke-width="9"/>
    ${each([255, 505], (x) => `<rect x="${x}" y="304" width="40" height="70" rx="7" fill="#DDE2E8"/><path d="M${x + 12} 352h16" stroke="#79828D" stroke-width="7"/>`)}
    <path d="M345 415h110M365 440h70" stroke="#8E2015" stroke-width="9"/>`,
  ),
  phone: staged(
    '#DDD5F0',
    '#C3B8E0',
    `<rect x="298" y="95" width="204" height="394" rx="34" fill="#1B1E25"/>
    <rect x="309" y="106" width="182" height="372" rx="25" fill="#F58F6B"/><circle cx="425" cy="275" r="42" fill="#FFE2A0"/>
    <path d="M309 345q50-70 100-20t82-5v133q0 25-25 25H334q-25 0-25-25z" fill="#6A3F8F"/>
    <path d="M380 126h40" stroke="#1B1E25" stroke-width="16"/><path d="M368 464h64" stroke="#fff" stroke-width="5"/>`,
  ),
};
