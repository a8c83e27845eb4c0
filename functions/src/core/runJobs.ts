import { logFailure } from './callable';
import type { ServerDependencies } from './dependencies';
import type { Job } from './operation';

/** A job that fails is logged and does not stop the others; its next run picks the work up. */
export async function runJobs(dependencies: ServerDependencies, jobs: Job[]): Promise<void> {
  await Promise.all(
    jobs.map((runJob) =>
      runJob(dependencies).catch((error) => logFailure(`Job ${runJob.name}`, error)),
    ),
  );
}
