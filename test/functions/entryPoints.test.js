import {execFile} from 'node:child_process';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {TEST_PROJECT} from '../support/testProject';

async function listExports(entryPath) {
  const source = `import('${pathToFileURL(entryPath)}').then(entry => console.log(JSON.stringify(Object.keys(entry))))`;
  const {stdout} = await promisify(execFile)(process.execPath, ['--eval', source], {
    env: {...process.env, METADATA_SERVER_DETECTION: 'none', GCLOUD_PROJECT: TEST_PROJECT.projectId},
  });
  return JSON.parse(stdout);
}

describe('the release entry', () => {
  it('exports every function of the dev entry except the media stand-in', async () => {
    const developmentExports = await listExports(require.resolve('../../dev/functions/index.js'));

    const releaseExports = await listExports(require.resolve('../../functions/index.js'));

    expect(releaseExports).toEqual(developmentExports.filter(name => name !== 'media'));
  });
});
