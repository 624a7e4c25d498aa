import {ThumbnailGrid} from '../../photos/ThumbnailGrid';
import {combineQueries} from '../../services/queries/combineQueries';
import {AmendmentBanner} from './amendments/AmendmentBanner';
import {CaseLines} from './CaseLines';
import {IncompleteCaseState} from './IncompleteCaseState';
import {LineDetailsCard} from './LineDetailsCard';
import {RemakeLinks} from './RemakeLinks';
import {SummaryCard} from './summary/SummaryCard';
import {Timeline} from './timeline/Timeline';

/** Each section renders from labCase at once, and gains its details as queries load. */
export function MainSections({labCase, queries, heading}) {
  const {lines, price, photos, statusEvents, amendments, practice, lab} = queries;
  return (
    <>
      <AmendmentBanner labCase={labCase} amendments={amendments.data} />
      <SummaryCard labCase={labCase} organizations={[practice.data, lab.data]} heading={heading} />
      <RemakeLinks labCase={labCase} />
      <CaseLines labCase={labCase} casePrice={price?.data} />
      {photos.data && <ThumbnailGrid photos={photos.data} aspectRatio={3 / 2} />}
      {statusEvents.data && amendments.data && (
        <Timeline labCase={labCase} statusEvents={statusEvents.data} amendments={amendments.data} />
      )}
      {lines.data && <LineDetailsCard lines={lines.data} />}
      <IncompleteCaseState query={combineQueries(queries)} />
    </>
  );
}
