const { AndroidConfig, withAppBuildGradle, withGradleProperties } = require('expo/config-plugins');

// The template's 512 MB of metaspace runs out in a release build.
const JVM_ARGUMENTS = '-Xmx3072m -XX:MaxMetaspaceSize=1024m';

// The properties are the builder's own, in ~/.gradle/gradle.properties, so no secret is kept here.
const OWN_KEY = `
if (project.hasProperty('secondScreenKeystore')) {
    android {
        signingConfigs {
            release {
                storeFile file(project.property('secondScreenKeystore'))
                storePassword project.property('secondScreenKeyPassword')
                keyAlias project.property('secondScreenKeyAlias')
                keyPassword project.property('secondScreenKeyPassword')
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
}
`;

const withMemory = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'org.gradle.jvmargs', JVM_ARGUMENTS);
    return mod;
  });

const withOwnKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(OWN_KEY, '') + OWN_KEY;
    return mod;
  });

module.exports = (config) => withOwnKey(withMemory(config));
