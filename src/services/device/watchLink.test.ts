import { getWatchLinkModule } from '../../../modules/watch-link';
import contextFixture from '../../domain/watch/fixtures/phone/emptyContext.json';
import startFixture from '../../domain/watch/fixtures/phone/start.json';
import { phoneMessageSchema } from '../../domain/watch/messages';
import { createWatchLink } from './watchLink';

// The native module cannot load here. These tests show which of its functions the adapter calls.
jest.mock('../../../modules/watch-link', () => ({ getWatchLinkModule: jest.fn() }));

function installNativeModule() {
  const nativeModule = {
    updateContext: jest.fn().mockResolvedValue(undefined),
    enqueueMessage: jest.fn().mockResolvedValue(undefined),
    openWatchApp: jest.fn().mockResolvedValue(false),
  };
  (getWatchLinkModule as jest.Mock).mockReturnValue(nativeModule);
  return nativeModule;
}

describe('createWatchLink', () => {
  it('reports unsupported without the native module', async () => {
    jest.mocked(getWatchLinkModule).mockReturnValue(null);

    expect(await createWatchLink().getStatus()).toBe('unsupported');
  });

  it('sends a context as the application context only', async () => {
    const nativeModule = installNativeModule();

    await createWatchLink().send(phoneMessageSchema.parse(contextFixture));

    expect(nativeModule.updateContext).toHaveBeenCalledWith(JSON.stringify(contextFixture));
    expect(nativeModule.enqueueMessage).not.toHaveBeenCalled();
  });

  it('queues a start and opens the watch app', async () => {
    const nativeModule = installNativeModule();

    await createWatchLink().send(phoneMessageSchema.parse(startFixture));

    expect(nativeModule.enqueueMessage).toHaveBeenCalledWith(JSON.stringify(startFixture));
    expect(nativeModule.openWatchApp).toHaveBeenCalled();
  });

  it('queues a clear and replaces the application context with it', async () => {
    const nativeModule = installNativeModule();
    const message = { version: 1, type: 'clear', sentAtMs: 1 } as const;

    await createWatchLink().send(message);

    expect(nativeModule.updateContext).toHaveBeenCalledWith(JSON.stringify(message));
    expect(nativeModule.enqueueMessage).toHaveBeenCalledWith(JSON.stringify(message));
  });
});
