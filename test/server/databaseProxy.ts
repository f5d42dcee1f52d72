import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback, LOOPBACK_HOST } from './loopback';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy on loopback that simulates outages of the PostgreSQL server behind it. */
export class DatabaseProxy {
  isAcceptingConnections = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.forwardConnection(socket));

  constructor(private readonly databaseUrl: string) {}

  /** Starts listening, and returns the URL of the database through the proxy. */
  async start(): Promise<string> {
    const url = new URL(this.databaseUrl);
    url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(this.server)}`;
    return url.href;
  }

  stop(): void {
    this.server.close();
    this.closeConnections();
  }

  closeConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Keeps the current connections open but discards their data. Resolves when the first data is discarded. */
  discardTraffic(): Promise<void> {
    return new Promise((resolve) => {
      for (const socket of this.sockets)
        socket
          .unpipe()
          .on('data', () => resolve())
          .resume();
    });
  }

  private forwardConnection(clientSocket: Socket): void {
    if (!this.isAcceptingConnections) {
      clientSocket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.databaseUrl);
    const databaseSocket = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    this.pipeSocket(clientSocket, databaseSocket);
    this.pipeSocket(databaseSocket, clientSocket);
  }

  private pipeSocket(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroy();
    });
  }
}
