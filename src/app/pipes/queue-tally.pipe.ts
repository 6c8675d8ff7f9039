import { Pipe, PipeTransform } from '@angular/core';
import { ExportJob, JobStatus } from '../shared/model/records';

/** `36 of 40 done, 2 failed` */
@Pipe({ name: 'queueTally' })
export class QueueTallyPipe implements PipeTransform {
  transform(jobs: readonly ExportJob[]): string {
    const count = (status: JobStatus) => jobs.filter((job) => job.status === status).length;
    const stopped = (['failed', 'cancelled'] as const).filter(count).map((status) => `${count(status)} ${status}`);
    return [`${count('succeeded')} of ${jobs.length} done`, ...stopped].join(', ');
  }
}
