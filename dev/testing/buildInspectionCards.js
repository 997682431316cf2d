import { buildCard, buildPhoto, DEVICE_LOCATION } from './builders';

const LANDSCAPE = { width: 4032, height: 3024 };
const PORTRAIT = { width: 3024, height: 4032 };

const SUBGROUP_NAMES = ['Pump house', 'Valve chamber', 'Reservoir roof', 'Chlorine room'];
const CARDS_PER_SUBGROUP = 25;

// Five findings with 15 photos, so 100 cards have 300.
const FINDINGS = [
  {
    text:
      'Mechanical seal on pump P-101 leaks at about 20 drops a minute [P1]. Water has pooled on the ' +
      'plinth and is corroding the anchor bolts [P2].\nReplace the seal within 30 days.',
    tags: ['pump', 'leak', 'priority 2'],
    photoSizes: [LANDSCAPE, LANDSCAPE],
  },
  {
    text:
      'Discharge gauge reads 3.5 bar against 4.2 bar on the transmitter [P1]. The calibration label ' +
      'is missing [P2].\n\nThe isolating valve is stiff but closes fully. Pipe supports either side of ' +
      'the check valve are sound, with light surface rust only [P3] [P4].',
    tags: ['instrument'],
    photoSizes: [LANDSCAPE, PORTRAIT, LANDSCAPE, LANDSCAPE],
  },
  {
    text: 'Two of eight flange bolts on the 200 mm suction line have lost their nuts [P1]. No weeping at the joint.',
    tags: ['pipework', 'priority 1'],
    photoSizes: [PORTRAIT, PORTRAIT],
  },
  {
    text:
      'Coating has failed over roughly 0.5 m² at the base of the surge vessel [P1]. Wall thickness ' +
      'measured at three points:\nNorth 7.9 mm\nEast 7.6 mm [P2]\nSouth 7.8 mm\n\nAll readings are ' +
      'above the 6.4 mm minimum. Blast and recoat at the next shutdown.',
    tags: ['corrosion', 'vessel'],
    photoSizes: [LANDSCAPE, LANDSCAPE, PORTRAIT, LANDSCAPE, LANDSCAPE, LANDSCAPE],
  },
  {
    text: 'Emergency stop tested from both stations. No defects.',
    tags: [],
    photoSizes: [LANDSCAPE],
  },
];

/** Returns `cardCount` cards of a waterworks inspection, with three photos a card on average. */
export function buildInspectionCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => {
    const { text, tags, photoSizes } = FINDINGS[index % FINDINGS.length];
    const subgroupIndex = Math.floor(index / CARDS_PER_SUBGROUP) % SUBGROUP_NAMES.length;
    return buildCard({
      text,
      tags,
      groupName: 'Northside Water',
      subgroupName: SUBGROUP_NAMES[subgroupIndex],
      ...DEVICE_LOCATION,
      lat: DEVICE_LOCATION.lat + index * 0.000013,
      createdAt: new Date(Date.UTC(2027, 2, 1, 14, 4 * index)).toISOString(),
      photos: photoSizes.map((size, photoIndex) =>
        buildPhoto({ shortId: photoIndex + 1, ...size }),
      ),
    });
  });
}
