import type { InfoRowContent } from './InfoRow';

type PrivacySection = { title: string; rows: readonly InfoRowContent[] };

/** Keep in step with docs/privacy.md. */
export function buildPrivacySections(mapProvider: string): PrivacySection[] {
  return [
    {
      title: 'On your devices',
      rows: [
        {
          icon: 'cellphone',
          color: 'primary',
          title: 'Pins and settings',
          body: "Your pins, settings, recent routes and feedback are stored on this phone and are part of its backups. A paired watch gets Home, Work and your recent pins. The app icon's menu names the two pins you used last.",
        },
        {
          icon: 'crosshairs-gps',
          color: 'primary',
          title: 'Your location',
          body: 'Pinward reads it while you use the app, and in the background only during a trip that you start. The watch app passes its own position to this phone.',
        },
      ],
    },
    {
      title: "Sent to Pinward's server",
      rows: [
        {
          icon: 'directions',
          color: 'pinTypeCar',
          title: 'Routes and addresses',
          body: 'Directions, Home and Work times, departures and addresses send coordinates or a stop, with the travel mode and time. They carry no identifier or pin text, and are not stored.',
        },
        {
          icon: 'sync',
          color: 'pinTypeCar',
          title: 'Sync',
          body: "With sync on, the server stores your pins with their positions, names, notes and dates, Home, Work, and each device's model and last sync time, under a random key. This is not end-to-end encrypted. Turning sync off stops uploads; Delete my synced data, in Devices, erases the copy.",
        },
        {
          icon: 'message-text',
          color: 'pinTypeCar',
          title: 'Feedback',
          body: "Your message is mailed to us with any reply address, screenshot or diagnostics that you add. A screenshot's hidden data, such as where it was taken, is removed. The server deletes its copy 30 days after mailing it.",
        },
        {
          icon: 'bug',
          color: 'pinTypeCar',
          title: 'Crash reports',
          body: 'A crash sends the kind of error, where in the code it happened, and the app and system versions. No location, pin text or identifier.',
        },
        {
          icon: 'speedometer',
          color: 'pinTypeCar',
          title: 'Limits against abuse',
          body: "Like any server, ours sees your IP address. For up to an hour it counts requests under a hash of that address, this install's random number or its sync key. The address and the number are not stored with your pins or messages.",
        },
      ],
    },
    {
      title: 'Seen by others',
      rows: [
        {
          icon: 'map',
          color: 'pinTypeOther',
          title: 'The map',
          body: `${mapProvider} draws the map, so it gets the area you look at, your IP address and device details under its own privacy policy. Pinward sends it no pin names or notes.`,
        },
        {
          icon: 'export-variant',
          color: 'pinTypeOther',
          title: 'What you share',
          body: "Start gives your maps app the destination's coordinates and the travel mode. Shared places and exported files go only to the app you pick. A shared link opens Google Maps.",
        },
      ],
    },
  ];
}
