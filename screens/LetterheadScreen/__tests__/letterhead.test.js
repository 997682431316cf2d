import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { enterText, pressBack, pressControl } from '../../../dev/testing/renderApp';
import { openStoredReport } from '../../../dev/testing/reportSteps';
import { loadReportDocument } from '../../../services/reports/loadReportDocument';

let runtime;
let report;

beforeEach(async () => {
  runtime = await createTestRuntime();
  report = await openStoredReport(runtime, []);
  await pressControl('Report settings');
  await pressControl('Letterhead');
});

async function getPrintedLetterhead() {
  return (await loadReportDocument(runtime, report.id)).letterhead;
}

describe('the Letterhead screen', () => {
  it('saves the name and the details while they are typed', async () => {
    await enterText('Company name', 'Smith & Sons ');
    await enterText('Company details', '12 Mill Road\n555 0100');

    expect(await getPrintedLetterhead()).toEqual({
      companyName: 'Smith & Sons',
      detailLines: ['12 Mill Road', '555 0100'],
      logo: null,
    });
  });

  it('shows the company name in Report Settings', async () => {
    await enterText('Company name', 'Smith & Sons');

    await pressBack();

    expect(await screen.findByText('Smith & Sons')).toBeVisible();
  });

  it('shows and stores a logo from the library', async () => {
    await pressControl('Choose logo');

    expect(await screen.findByLabelText('Company logo')).toBeVisible();
    expect((await getPrintedLetterhead()).logo).toMatchObject({ width: expect.any(Number) });
  });

  it('removes the logo', async () => {
    await pressControl('Choose logo');

    await pressControl('Remove logo');

    expect((await getPrintedLetterhead()).logo).toBeNull();
  });
});
