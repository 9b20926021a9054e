import { type SyntheticEvent, useState } from 'react';
import type { OperatingSystem } from '../device/startOperatingSystem';
import { MaterialIcon } from '../MaterialIcon';

interface Props {
  system: OperatingSystem;
  url: string;
}

export function SystemBrowser({ system, url }: Props) {
  const [address, setAddress] = useState(() => new URL(url));

  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    const page = currentTarget.contentDocument;
    // An iframe cannot follow `bavn://`, so the link is read from the return page.
    const deepLink =
      page?.querySelector<HTMLAnchorElement>('a[href^="bavn://"]');
    if (deepLink) {
      system.deepLinks.emit(deepLink.href);
    } else if (page) {
      setAddress(new URL(page.URL));
    }
  }

  return (
    <div className="system-overlay">
      <div role="dialog" aria-label="System browser" className="system-browser">
        <div className="address-bar">
          <button
            aria-label="Close browser"
            onClick={system.device.dismissDialog}
          >
            <MaterialIcon name="close" />
          </button>
          <p>
            <strong>{address.host}</strong>
            {address.pathname}
          </p>
        </div>
        <iframe
          title="System browser"
          sandbox="allow-forms allow-same-origin"
          src={url}
          onLoad={handleLoad}
        />
      </div>
    </div>
  );
}
