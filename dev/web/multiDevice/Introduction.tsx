import { TEST_PIN } from '../../broker/testIdentities';
import { AppIcon } from '../systemUi/AppIcon';

export function Introduction() {
  return (
    <section className="introduction">
      <header>
        <AppIcon />
        <div>
          <h1>Try Bavn</h1>
          <p>The real app and server, on simulated phones</p>
        </div>
      </header>
      <ol>
        <li>
          On each phone, tap <strong>Log on with MitID</strong> and pick the
          name above the phone.
        </li>
        <li>
          On phone 1, hold <strong>SOS</strong> for 3 seconds.
        </li>
        <li>
          On phone 2, open the alarm and tap <strong>I’m going</strong>. Phone 3
          is too far away to hear it.
        </li>
        <li>
          End it with PIN <strong>{TEST_PIN}</strong>, or confirm on both phones
          that they have met.
        </li>
      </ol>
    </section>
  );
}
