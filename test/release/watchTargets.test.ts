import { PBXCopyFilesBuildPhase, type PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { getPrebuildPath, readPrebuildFile } from './prebuild';

const project = XcodeProject.open(getPrebuildPath('ios/Pinward.xcodeproj/project.pbxproj'));

function getTarget(name: string) {
  return project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  ) as PBXNativeTarget;
}

function readPlist(targetName: string, buildSetting: 'CODE_SIGN_ENTITLEMENTS' | 'INFOPLIST_FILE') {
  return plist.parse(
    readPrebuildFile(`ios/${getTarget(targetName).getDefaultBuildSetting(buildSetting)}`),
  );
}

it.each([
  ['Pinward', 'PinwardWatch.app'],
  ['PinwardWatch', 'PinwardWatchWidget.appex'],
])('embeds in %s the product %s', (hostName, expectedProduct) => {
  const embeddedProducts = getTarget(hostName)
    .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));

  expect(embeddedProducts).toEqual([expectedProduct]);
});

describe.each([
  ['PinwardWatch', 'app.pinward.watch'],
  ['PinwardWatchWidget', 'app.pinward.watch.widget'],
])('%s', (targetName, expectedBundleId) => {
  it("extends its host's bundle id", () => {
    expect(getTarget(targetName).getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      expectedBundleId,
    );
  });

  it("has the phone app's version and build number", () => {
    const target = getTarget(targetName);

    expect(readPlist('Pinward', 'INFOPLIST_FILE')).toMatchObject({
      CFBundleShortVersionString: target.getDefaultBuildSetting('MARKETING_VERSION'),
      CFBundleVersion: `${target.getDefaultBuildSetting('CURRENT_PROJECT_VERSION')}`,
    });
  });

  it('has the app group', () => {
    const entitlements = readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.pinward']);
  });
});

it('declares the location usage of the watch app', () => {
  expect(readPlist('PinwardWatch', 'INFOPLIST_FILE').NSLocationWhenInUseUsageDescription).toMatch(
    /^Pinward uses your location/,
  );
});
