import { buildActivity, buildCard, buildPhotos } from '../../../dev/testing/builders';
import { buildTestLayout, listPrintedTexts } from '../../../dev/testing/buildTestLayout';
import { EMPTY_LETTERHEAD } from '../../../models/reports/letterhead';
import { joinSegments } from '../../resolveReferences';

describe('letterhead', () => {
  const letterhead = {
    companyName: 'Lakeside Surveys',
    companyDetails: '14 Mill Street\n\nMadison',
    logoId: 'logo',
    logoWidth: 900,
    logoHeight: 100,
  };

  it("prints the company's lines before the title", async () => {
    expect(await listPrintedTexts(/Company|Title/, [buildCard()], { letterhead })).toEqual([
      'Lakeside Surveys',
      '14 Mill Street',
      'Madison',
      'Pump house inspection',
    ]);
  });

  it('keeps the aspect ratio of the logo', async () => {
    const { nodes } = await buildTestLayout([buildCard()], { letterhead });

    const logo = nodes.find((node) => node.name === 'Logo');
    expect(logo.widthPt / logo.heightPt).toBeCloseTo(9);
  });

  it("puts the company's name in the footer", async () => {
    const { footer } = await buildTestLayout([buildCard()], { letterhead });

    expect(joinSegments(footer.runs)).toBe('Lakeside Surveys');
  });

  it('takes no space if it is empty', async () => {
    const { blocks } = await buildTestLayout([buildCard()], { letterhead: EMPTY_LETTERHEAD });

    expect(blocks[0].style).toBe('Title');
  });
});

describe('title block', () => {
  it('prints the client, the author, the job reference, the export date and the counts', async () => {
    const report = { preparedFor: 'Northside', preparedBy: 'Dana', jobReference: 'J-41' };

    expect(
      await listPrintedTexts(/FieldValue/, [buildCard(), buildActivity()], { report }),
    ).toEqual(['Northside', 'Dana', 'J-41', '2 Mar 2027', '1 card, 1 activity, 0 photos']);
  });
});

describe('group headings', () => {
  const cards = [
    ['A', 'Roof'],
    ['A', 'Roof'],
    ['A', null],
    ['B', 'Roof'],
    [null, null],
  ].map(([groupName, subgroupName]) => buildCard({ text: 'Leak', groupName, subgroupName }));

  it('use renamed labels wherever the group or subgroup changes', async () => {
    const labels = { group: 'Client', subgroup: 'Site' };

    expect((await listPrintedTexts(/Heading/, cards, { labels })).join(' | ')).toBe(
      'Client: A | Site: Roof | 1. Leak | 2. Leak | Site: Not assigned | 3. Leak | ' +
        'Client: B | Site: Roof | 4. Leak | Client: Not assigned | 5. Leak',
    );
  });

  it('have no prefix with the default labels', async () => {
    expect(await listPrintedTexts(/Heading[12]/, cards)).toEqual([
      'A',
      'Roof',
      'Other',
      'B',
      'Roof',
      'Other',
    ]);
  });
});

describe('card list', () => {
  const buildCards = (cardCount) =>
    Array.from({ length: cardCount }, (_, index) =>
      buildCard({
        text: 'Leak\nReplace it.',
        groupName: 'A',
        subgroupName: 'Roof',
        tags: index === 0 ? ['urgent', 'Damp'] : ['damp'],
      }),
    );
  const report = { includeCardList: true };

  it('has the number, subgroup, first line and tags of each card', async () => {
    const texts = await listPrintedTexts(/^Table/, buildCards(6), { report });

    expect(texts.slice(0, 8)).toEqual([
      ...['No.', 'Subgroup', 'Description', 'Tags'],
      ...['1', 'Roof', 'Leak', 'urgent, Damp'],
    ]);
  });

  it('omits the columns that no card fills', async () => {
    const cards = Array.from({ length: 6 }, () => buildCard());

    expect(await listPrintedTexts(/TableHeading/, cards, { report })).toEqual([
      'No.',
      'Description',
    ]);
  });

  it('links each row to its card', async () => {
    const { nodes } = await buildTestLayout(buildCards(6), { report });

    expect([...new Set(nodes.flatMap((node) => node.target ?? []))]).toEqual(
      [1, 2, 3, 4, 5, 6].map((sortOrder) => `Item_${sortOrder}`),
    );
  });

  it('counts each tag ignoring case, the most used first', async () => {
    const [counts] = await listPrintedTexts(/Tags/, buildCards(6), { report });

    expect(counts).toBe('Damp (6)  urgent (1)');
  });

  it.each([
    [6, { includeCardList: true }, true],
    [5, { includeCardList: true }, false],
    [6, { includeCardList: false }, false],
    [1, { includeCardList: false, aiOverview: true }, true],
  ])('for %i cards with %j has isPrinted=%s', async (cardCount, settings, isPrinted) => {
    const headings = await listPrintedTexts(/Heading1/, buildCards(cardCount), {
      report: settings,
    });

    expect(headings.includes('Index')).toBe(isPrinted);
  });
});

describe('summary', () => {
  const summary = { text: 'Findings:\r\n- Leak (C1-P1)\r\n- Rust (C7-P1)' };

  it('prints lines that start with a hyphen as bullets', async () => {
    expect(
      await listPrintedTexts(/ListBullet/, [buildCard({ photos: buildPhotos(1) })], { summary }),
    ).toEqual(['Leak (C1-P1)', 'Rust (C7-P1)']);
  });

  it('links only the citations of photos in the report', async () => {
    const { nodes } = await buildTestLayout([buildCard({ photos: buildPhotos(1) })], { summary });

    expect(nodes.filter((node) => node.style === 'Hyperlink').map((node) => node.target)).toEqual([
      'Photo_C1_P1',
    ]);
  });
});

describe('overview', () => {
  it('gives the counts, groups, date span and ID scheme, then the index', async () => {
    const cards = [
      buildCard({ text: 'Leak', groupName: 'B', createdAt: '2027-03-04T02:00:00.000Z' }),
      buildCard({ text: 'Rust', groupName: 'A', photos: buildPhotos(2) }),
    ];

    expect(await listPrintedTexts(/TableText/, cards, { report: { aiOverview: true } })).toEqual([
      '2 cards, 2 photos',
      'B; A',
      'None',
      '1 Mar 2027 to 3 Mar 2027',
      expect.stringContaining('C2-P1 is photo 1 of Card 2'),
      ...['1', 'Leak', ''],
      ...['2', 'Rust', 'C2-P1, C2-P2'],
    ]);
  });
});
