import { createServices, type ServiceOptions } from '@saidso/adapters/create-services';
import type { Services } from '@saidso/core/services';
import { createStore } from 'zustand';

type ServiceHostState =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

/** Owns the one `Services` instance that the UI and the background task share. */
export class ServiceHost {
  readonly state = createStore<ServiceHostState>(() => ({ status: 'starting' }));
  readonly options: ServiceOptions;

  private servicesPromise: Promise<Services> | undefined;

  constructor(options: ServiceOptions) {
    this.options = options;
  }

  /** Starts the services on the first call, and again after a failed start. */
  getServices(): Promise<Services> {
    this.servicesPromise ??= this.startServices(async () => {});
    return this.servicesPromise;
  }

  /** Unmounts every screen, closes storage, runs `operation`, and starts again. */
  restartServices(operation: () => Promise<void>): Promise<Services> {
    const previousState = this.state.getState();
    this.servicesPromise = this.startServices(async () => {
      if (previousState.status === 'ready') await previousState.services.close();
      await operation();
    });
    return this.servicesPromise;
  }

  private async startServices(prepareStorage: () => Promise<void>): Promise<Services> {
    this.state.setState({ status: 'starting' }, true);
    try {
      await prepareStorage();
      const services = await createServices(this.options);
      this.state.setState({ status: 'ready', services }, true);
      return services;
    } catch (error) {
      this.servicesPromise = undefined;
      this.state.setState({ status: 'failed', error }, true);
      throw error;
    }
  }
}
