import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/** AsyncStorage's database holds every record. The `file` domain adds tracks and photos. */
const DATABASES = { $: { domain: 'database', path: '.' } };
const FILES = { $: { domain: 'file', path: '.' } };

const RULE_RESOURCES = [
  {
    // Android 12 and later.
    attributeName: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: {
      'data-extraction-rules': {
        'cloud-backup': { include: [DATABASES] },
        'device-transfer': { include: [DATABASES, FILES] },
      },
    },
  },
  {
    attributeName: 'android:fullBackupContent',
    resourceName: 'full_backup_content',
    xml: {
      'full-backup-content': {
        include: [DATABASES, { $: { ...FILES.$, requireFlags: 'deviceToDeviceTransfer' } }],
      },
    },
  },
];

/** Limits the cloud backup to the records, because Android skips it entirely above 25 MB. */
const withBackupRules: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (manifest) => {
      const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$;
      for (const { attributeName, resourceName } of RULE_RESOURCES)
        attributes[attributeName] = `@xml/${resourceName}`;
      return manifest;
    }),
    [
      'android',
      async (project) => {
        const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
          project.modRequest.projectRoot,
        );
        for (const { resourceName, xml } of RULE_RESOURCES)
          await XML.writeXMLAsync({ path: `${resourceDirectory}/xml/${resourceName}.xml`, xml });
        return project;
      },
    ],
  );

export default withBackupRules;
