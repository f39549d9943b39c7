import { fireEvent, screen } from '@testing-library/react-native';
import { buildFrame } from '../../../../dev/fake-server/catalogFixtures';
import { openCatalog, openFrame } from '../../../../dev/testing/catalogSteps';
import { launchApp, pressControl } from '../../../../dev/testing/renderApp';
import * as catalogRepository from '../catalogRepository';

/** The sizes that FlashList's Jest setup reports. */
const VIEWPORT = { width: 400, height: 900 };
const ROW_HEIGHT = 100;
const COLUMN_COUNT = 3;
const { PAGE_SIZE } = catalogRepository;
const FRAME_COUNT = 6 * PAGE_SIZE;

const frames = Array.from({ length: FRAME_COUNT }, (_, index) =>
  buildFrame({ id: `frame-${index}`, modelName: `Model ${1000 + index}` }),
);
const LAST_MODEL_NAME = frames[FRAME_COUNT - 1].modelName;

/** Scrolls one page at a time, as each page that comes into view reveals the next. */
async function scrollToLastFrame() {
  for (let index = PAGE_SIZE - 1; index < FRAME_COUNT; index += PAGE_SIZE) {
    const height = ((index + 1) / COLUMN_COUNT) * ROW_HEIGHT;
    fireEvent.scroll((await screen.findAllByLabelText(/^Model/))[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: Math.max(0, height - VIEWPORT.height) },
        contentSize: { width: VIEWPORT.width, height },
        layoutMeasurement: VIEWPORT,
      },
    });
    await screen.findByLabelText(new RegExp(`^${frames[index].modelName},`));
  }
}

afterEach(() => jest.restoreAllMocks());

test('a change after scrolling to the end does not reload the pages scrolled past', async () => {
  await launchApp({ frames });
  await openCatalog();
  await scrollToLastFrame();
  await openFrame(LAST_MODEL_NAME);
  const getPage = jest.spyOn(catalogRepository, 'getCatalogPage');

  await pressControl('In store', 'switch');
  await pressControl('Back');

  await screen.findByLabelText(/, In store$/);
  const offsets = getPage.mock.calls.map(([, request]) => request.offset);
  expect(offsets.filter(offset => offset > 0 && offset < FRAME_COUNT / 2)).toEqual([]);
});
