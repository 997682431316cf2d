import assert from 'node:assert/strict';
import path from 'node:path';
import vm from 'node:vm';
import { IOSConfig } from 'expo/config-plugins';
import { readTextFile } from './readTextFile';
import { runPackageScript } from './runPackageScript';

const URLS_BY_WIDGET_NAME = {
  CameraWidget: 'fieldnotescapture://capture?mode=camera',
  ComposeWidget: 'fieldnotescapture://capture?mode=compose',
  ActivityWidget: 'fieldnotescapture://activities/new',
};

const WIDGET_FAMILIES = ['accessoryCircular', 'accessoryRectangular'];

/** Runs one of the scripts that Xcode runs for the widget extension, and returns its output file. */
function runWidgetBuildScript(projectDirectory, scriptName) {
  const outputPath = path.join(projectDirectory, `${scriptName}.output`);
  runPackageScript(projectDirectory, `expo-widgets/scripts/${scriptName}.mjs`, [
    projectDirectory,
    'ios',
    outputPath,
  ]);
  return readTextFile(outputPath);
}

export function createIosWidgetChecks(projectDirectory) {
  const targetDirectory = path.join(projectDirectory, 'ios/ExpoWidgetsTarget');
  const runtimeSource = runWidgetBuildScript(projectDirectory, 'build-bundle');
  const { widgets } = JSON.parse(runWidgetBuildScript(projectDirectory, 'build-layout-registry'));

  /** Evaluates the embedded layout in an empty context, as the extension does. */
  function renderWidget(widgetName, widgetFamily) {
    const { layout, initialProps } = widgets[widgetName];
    const context = vm.createContext();
    vm.runInContext(runtimeSource, context);
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(initialProps, { widgetFamily });
  }

  function assertWidget(widgetName, expectedUrl) {
    assert.ok(readTextFile(targetDirectory, 'index.swift').includes(`${widgetName}()`));
    for (const widgetFamily of WIDGET_FAMILIES) {
      assert.ok(readTextFile(targetDirectory, `${widgetName}.swift`).includes(`.${widgetFamily}`));
      const { modifiers } = renderWidget(widgetName, widgetFamily).props;
      assert.equal(modifiers.find(({ $type }) => $type === 'widgetURL').url, expectedUrl);
    }
  }

  return {
    'iOS: the project has the app and the widget extension as targets'() {
      const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
      const productTypes = IOSConfig.Target.getNativeTargets(project).map(([, target]) =>
        IOSConfig.XcodeUtils.unquote(target.productType),
      );
      assert.deepEqual(productTypes, [
        'com.apple.product-type.application',
        'com.apple.product-type.app-extension',
      ]);
    },
    ...Object.fromEntries(
      Object.entries(URLS_BY_WIDGET_NAME).map(([widgetName, url]) => [
        `iOS: ${widgetName} renders before the first launch and opens ${url}`,
        () => assertWidget(widgetName, url),
      ]),
    ),
  };
}
