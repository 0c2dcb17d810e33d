import { TEST_ENVIRONMENT } from '../../dev/environments';
import { loadSampleData } from '../../dev/sample/loadSampleData';
import { serveWebExport } from '../support/webExport';

export default async function startApp() {
  const [server] = await Promise.all([
    serveWebExport('dev/app', TEST_ENVIRONMENT.ports.web),
    loadSampleData(),
  ]);
  return () => server.close();
}
