const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=1024m';

/** Raises Gradle's memory limits. A release build can exhaust the template's 512 MB of metaspace. */
module.exports = function withGradleMemory(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(config.modResults, 'org.gradle.jvmargs', JVM_ARGUMENTS);
    return config;
  });
};
