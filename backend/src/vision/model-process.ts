import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { log } from '../common/log';
import { BACKEND_DIR } from '../paths';
import type { TaskReply, TaskRequest, TaskResults } from './vision-tasks';

export class UndecodableImage extends Error {}

/** Runs the models in a child process, which starts when needed and stops when idle. */
export class ModelProcess {
  script = join(BACKEND_DIR, 'dist/vision.worker.js');
  timeLimitMs = 60_000;
  idleMs = 60_000;

  // Each job queue hands over one photo at a time, so an analysis waits for two at most.
  private readonly inTurn = pLimit(1);
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private closed = false;

  run<Task extends keyof TaskResults>(
    task: Task,
    path: string,
  ): Promise<TaskResults[Task]> {
    return this.inTurn(async () => {
      if (this.closed) throw new Error('The API is stopping');
      clearTimeout(this.idle);
      const reply = await this.ask({ task, path });
      this.idle = setTimeout(() => this.stop(), this.idleMs).unref();
      if ('result' in reply) return reply.result as TaskResults[Task];
      if (reply.undecodable) throw new UndecodableImage(reply.error);
      // A model that failed may fail for ever in that process.
      this.stop();
      throw new Error(reply.error);
    });
  }

  /** After the job queue has stopped. */
  onApplicationShutdown(): void {
    this.closed = true;
    this.stop();
  }

  private ask(request: TaskRequest): Promise<TaskReply> {
    const child = (this.child ??= this.start());
    return new Promise((resolve) => {
      const settle = (reply: TaskReply) => {
        clearTimeout(limit);
        child.off('message', settle).off('exit', ended).off('error', ended);
        resolve(reply);
      };
      const fail = (error: string) => settle({ error, undecodable: false });
      const ended = (cause: unknown, signal?: string | null) =>
        fail(`The model process ended: ${signal ?? String(cause)}`);
      const limit = setTimeout(
        () => fail('The model process ran out of time'),
        this.timeLimitMs,
      );
      child.on('message', settle).on('exit', ended).on('error', ended);
      if (child.connected) child.send(request);
    });
  }

  private start(): ChildProcess {
    const child = fork(this.script, {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = () => {
      if (this.child === child) this.child = undefined;
    };
    child.on('exit', forget).on('error', forget);
    if (child.pid)
      setPriority(
        child.pid,
        Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
      );
    log.debug({ modelPid: child.pid }, 'Started the model process');
    return child;
  }

  private stop(): void {
    clearTimeout(this.idle);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
