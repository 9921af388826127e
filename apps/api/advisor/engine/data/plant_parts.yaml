# Words that show that a message describes a plant. Model-written, in normalized spelling.
en: [bark, berries, berry, branches, bulb, bush, climber, creeper, flower, flowers, fruit, fruits,
  grass, herb, leaf, leaflets, leaves, petals, plant, pod, pods, root, roots, seed, seeds, shrub,
  spines, stalks, stem, stems, thorns, tree, trunk, tuber, vine]
fr: [arbre, arbuste, baies, branches, buisson, bulbe, ecorce, epines, feuille, feuilles, fleur,
  fleurs, folioles, fruit, fruits, gousse, gousses, graine, graines, herbe, liane, petales, plante,
  racine, racines, tige, tiges, tronc, tubercule]
sw: [gome, jani, kiazi, kichaka, magamba, maganda, magome, majani, mashina, matawi, matunda, maua,
  mbegu, miiba, mizizi, mmea, mti, mzizi, nyasi, shina, tunda, vijani]
pt: [arbusto, arvore, bagas, bolbo, casca, caule, caules, erva, espinhos, flor, flores, folha,
  folhas, foliolos, fruto, frutos, petalas, planta, raiz, raizes, ramos, semente, sementes,
  trepadeira, tronco, tuberculo, vagem, vagens]
