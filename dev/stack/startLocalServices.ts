import { LOCAL_SERVERS, PERIODIC_JOBS, type PeriodicJob } from './localServices';

async function runJob(job: PeriodicJob): Promise<void> {
  try {
    await job.run();
  } catch (error) {
    console.error(`The periodic job "${job.name}" failed:`, error);
  }
}

export async function startLocalServices(
  listenHost: string,
  bankStorePath?: string,
): Promise<void> {
  await Promise.all(LOCAL_SERVERS.map((server) => server.start({ listenHost, bankStorePath })));
  for (const job of PERIODIC_JOBS) {
    await runJob(job);
    setInterval(() => runJob(job), job.intervalMs);
  }
}
