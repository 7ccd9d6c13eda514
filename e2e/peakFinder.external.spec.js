import {expect, test} from './support/fixtures';
import {openTool} from './support/openTool';

const INNSBRUCK = {lat: 47.2692, lon: 11.4041, altM: 574, accuracyM: 5, altAccuracyM: 8};

async function openPeakFinder({app, page}, pose) {
  await app.open({position: INNSBRUCK, pose, permissions: {location: 'granted'}});
  await openTool({app, page}, 'peakFinder');
}

function findLabel(page, name) {
  return page.getByTestId('peak-label').filter({has: page.getByText(name, {exact: true})});
}

test('labels Serles from Innsbruck, facing 185°', async ({app, page}, testInfo) => {
  await openPeakFinder({app, page}, {headingDeg: 185, pitchDeg: 90});

  await expect(findLabel(page, 'Serles')).toBeInViewport({ratio: 1});
  await expect(findLabel(page, 'Serles')).toContainText(/2,71\d\sm · 16\skm/);
  await page.screenshot({path: testInfo.outputPath('serles.png')});
});

test("labels the Nordkette's summits from Innsbruck, facing 350°", async ({
  app,
  page,
}, testInfo) => {
  await openPeakFinder({app, page}, {headingDeg: 350, pitchDeg: 102});

  await expect(findLabel(page, 'Hafelekarspitze')).toBeInViewport();
  await page.screenshot({path: testInfo.outputPath('nordkette.png')});
});
