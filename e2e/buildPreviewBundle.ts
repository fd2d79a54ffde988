import { request, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Global setup. Metro builds on the first request, which would count against one test's timeout. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const api = await request.newContext({
    baseURL: projects[0]?.use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
  });
  const html = await (await api.get('/')).text();
  const [, bundleUrl] = /<script src="([^"]+)"/.exec(html) ?? [];
  if (bundleUrl === undefined) {
    throw new Error('The preview page has no script element');
  }
  await api.get(bundleUrl, { failOnStatusCode: true });
  await api.dispose();
}
