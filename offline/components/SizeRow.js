import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import Spinner from '../../ui/components/Spinner';
import { bytesText } from '../../ui/quantities';
import { faultText } from '../areaWords';

/** What a download would take, from the `sizing` query of `useAreaForm`. */
export default function SizeRow({ sizing: { data, error, isFetching, refetch } }) {
  const lack =
    data?.lackingBytes > 0 && `Too little space. Free ${bytesText(data.lackingBytes)} more.`;
  const trouble = error ? faultText(error.code) : lack;
  return (
    <>
      <Row>
        <Grow>
          <Label variant="section">
            {data ? `About ${bytesText(data.bytes)}` : 'Size not known yet'}
          </Label>
          <Label variant="secondary" tone="muted">
            {data ? `${bytesText(data.freeBytes)} free on this phone` : 'The server works it out.'}
          </Label>
        </Grow>
        {isFetching && <Spinner $isInline />}
      </Row>
      {trouble && (
        <Banner tone="danger" icon="alert-circle" text={trouble}>
          <Button kind="plain" label="Retry" onPress={() => refetch()} />
        </Banner>
      )}
    </>
  );
}
