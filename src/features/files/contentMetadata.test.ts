import { SETTINGS_CONTENT } from '../../../test/helpers/fileContents';
import { createGraphContent, createStatusContent } from '../../../test/helpers/fileSamples';
import { createDefaultName } from './contentMetadata';

test.each([
  ['Status 10 Jan 02:14', createStatusContent()],
  ['Settings 10 Jan 02:14', SETTINGS_CONTENT],
  ['Graph 10 Jan 02:14', createGraphContent()],
  ['Phase loss 10 Jan 02:16', createGraphContent({ trip: { timeS: 120, cause: 'phase_loss' } })],
])('creates the default name %j from the site time of the content', (expectedName, content) => {
  expect(createDefaultName(content)).toBe(expectedName);
});
