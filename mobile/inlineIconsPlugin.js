const ICON_PACKAGE = '@mdi/js';

/**
 * A Babel plugin that replaces each imported icon with its path string. Metro removes no unused
 * exports, so it would ship all 7,000 icons and evaluate them at launch.
 */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== ICON_PACKAGE) return;
      const icons = require(ICON_PACKAGE);
      const declarations = path.node.specifiers.map(({ imported, local }) => {
        const iconPath = icons[imported?.name];
        if (!iconPath) throw path.buildCodeFrameError(`${ICON_PACKAGE} has no icon ${local.name}`);
        return template.statement.ast`const ${local.name} = ${types.stringLiteral(iconPath)};`;
      });
      for (const { local } of path.node.specifiers) path.scope.removeBinding(local.name);
      for (const declaration of path.replaceWithMultiple(declarations))
        declaration.scope.registerDeclaration(declaration);
    },
  },
});
