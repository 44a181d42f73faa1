import type { CoreServices, SqlConnection } from '@/services/device/types';

/**
 * One run of the app on a phone's storage. It can be killed just before or just after any SQL statement, file
 * operation, token operation or request; from then on none of its calls has an effect.
 */
export class AppProcess {
  readonly services: CoreServices;
  isKilled = false;
  /** The count of call boundaries that the process passes before it is killed. */
  remainingBoundaryCount = Infinity;
  private readonly openConnections = new Set<SqlConnection>();

  constructor(device: CoreServices) {
    this.services = {
      ...device,
      files: this.guardMethods(device.files),
      tokenStore: this.guardMethods(device.tokenStore),
      server: { ...device.server, ...this.guardMethods({ httpAdapter: device.server.httpAdapter }) },
      databases: {
        ...device.databases,
        open: async (name) => this.trackConnection(await device.databases.open(name)),
      },
    };
  }

  /** Rolls back the transaction that was open, as SQLite does when it next opens the file. */
  async releaseDatabase(): Promise<void> {
    this.isKilled = true;
    for (const connection of this.openConnections) await connection.closeAsync();
  }

  private trackConnection(connection: SqlConnection): SqlConnection {
    this.openConnections.add(connection);
    return this.guardMethods({
      ...connection,
      closeAsync: () => {
        this.openConnections.delete(connection);
        return connection.closeAsync();
      },
    });
  }

  private passBoundary(): void {
    if (this.remainingBoundaryCount-- <= 0) this.isKilled = true;
    if (this.isKilled) throw new Error('the app was killed');
  }

  private guardMethods<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]: [string, unknown]) => {
      if (typeof member !== 'function') return [name, member];
      const guardedMethod = async (...args: unknown[]) => {
        this.passBoundary();
        const result: unknown = await member(...args);
        this.passBoundary();
        return result;
      };
      return [name, guardedMethod];
    });
    return Object.fromEntries(entries);
  }
}
