carbonara:
  title: "{pasta} carbonara"
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    pasta: 180 g spaghetti | @pasta
    bacon: 100 g any bacon
    eggs: 2 pcs eggs
    cheese: 50 g @finishing-cheese
  steps:
    - Boil the {pasta} in salted water for the time on the pack.
    - Meanwhile, fry the {bacon:prepared} over a medium heat for 6 minutes, until crisp. Beat the {eggs} with the {cheese:prepared} and lots of pepper.
    - Drain the pasta, keeping a mugful of its water, and toss in the frying pan.
    - Over the lowest heat, add the egg mixture and a good splash of the water. Stir for 1–2 minutes, until the sauce is hot and thick enough to coat a spoon.

bolognese:
  title: Weeknight {pasta} bolognese
  picture: spaghetti
  minutes: 35
  servings: 2
  ingredients:
    mince: 250 g @mince
    pasta: 180 g spaghetti | @pasta
    tomatoes: 400 g tinned tomatoes | passata | pasta sauce
    oil: 1 tbsp oil
  extras:
    onion: 1 pcs any onion
    carrot: 1 pcs carrots
    garlic: 2 cloves garlic
    cheese: 20 g @finishing-cheese
  steps:
    - Brown the {mince} in the {oil} over a high heat for 6 minutes, breaking it up, until no pink remains.
    - "[Add the {onion:prepared} and cook for 4 minutes. ][Grate in the {carrot}. ][Stir in the {garlic:prepared}.]"
    - Pour in the {tomatoes} and a splash of water. Season, half cover and simmer gently for 20 minutes.
    - Boil the {pasta} for the time on the pack, drain and toss with the sauce.[ Top with the {cheese:prepared}.]

gricia:
  title: "{pasta} with {bacon} and sweet {onion:plural}"
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    pasta: 180 g @pasta
    bacon: 120 g any bacon
    onion: 1 pcs any onion | leeks
  extras:
    garlic: 1 cloves garlic
    cheese: 30 g @finishing-cheese
  steps:
    - Start the {bacon:prepared} in a cold pan and fry over a medium heat for 7 minutes, until crisp. Lift out, leaving the fat.
    - Slice the {onion} and cook in the fat for 12 minutes, until soft and golden.[ Add the {garlic:prepared} for the last minute.]
    - Meanwhile, boil the {pasta} for the time on the pack.
    - Toss everything together with a ladleful of pasta water and plenty of pepper until glossy.[ Stir in the {cheese:prepared}.]

sausage-ragu:
  title: "{pasta} with sausage ragù"
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    sausages: 4 pcs any sausages
    pasta: 180 g penne | @pasta
    tomatoes: 400 g tinned tomatoes | passata | pasta sauce
  extras:
    spice: 0.5 tsp fennel seeds | chilli flakes
    cream: 3 tbsp @cream | mascarpone
  steps:
    - Squeeze the {sausages} out of their skins into a hot pan. Fry for 7 minutes, breaking up the meat, until browned with no pink left.
    - Add the {tomatoes}[ and {spice}] and simmer for 12 minutes.[ Stir in the {cream}.]
    - Boil the {pasta} for a minute less than the pack says, then drain and finish cooking in the sauce.

cheeseburger-pasta:
  title: One-pan cheeseburger {pasta}
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    mince: 250 g beef mince | turkey mince
    pasta: 150 g macaroni | @short-pasta
    cheese: 80 g any cheese
    water: 500 ml water
  extras:
    onion: 1 pcs any onion
    ketchup: 2 tbsp ketchup | tomato purée
    mustard: 2 tsp any mustard
  steps:
    - Fry the {mince}[ and {onion:prepared}] in a deep pan over a high heat for 7 minutes, until well browned with no pink left. Season generously.
    - Add the dry {pasta}[, the {ketchup}][, the {mustard}] and the {water}.
    - Cover and simmer for 12 minutes, stirring often, until the pasta is tender and a little liquid remains.
    - Off the heat, stir in the {cheese:prepared} until melted into a sauce.

creamy-chicken-pasta:
  title: Creamy {chicken}[ and {greens}] {pasta}
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    chicken: 250 g @chicken
    pasta: 180 g @pasta
    cream: 100 g cream cheese | crème fraîche | 150 ml any cream
    oil: 1 tbsp oil
  extras:
    garlic: 2 cloves garlic
    greens: 80 g spinach
    cheese: 30 g @finishing-cheese
  steps:
    - Boil the {pasta} in salted water for the time on the pack.
    - Cut the {chicken} into strips, season and fry in the {oil} over a medium-high heat for 7–8 minutes, until golden with no pink inside.[ Add the {garlic:prepared} for the last minute.]
    - Lower the heat and stir in the {cream} with enough pasta water to make a sauce.[ Wilt in the {greens}.]
    - Toss with the drained pasta[ and the {cheese:prepared}], and add plenty of pepper.

ham-and-pea-pasta:
  title: "{pasta} with {ham} and peas"
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 180 g tagliatelle | @pasta | 250 g fresh pasta
    ham: 100 g ham | prosciutto
    peas: 150 g @peas
    cream: 120 ml @cream
  extras:
    cheese: 25 g @finishing-cheese
  steps:
    - Boil the {pasta} for the time on the pack, adding the {peas:prepared} for the last 3 minutes.
    - Warm the {cream} with the {ham:prepared} over a low heat for 3 minutes, without letting it boil.
    - Drain the pasta and peas, fold through the sauce[ with the {cheese:prepared}] and season with pepper.

tuna-pasta-bake:
  title: "{fish}[ and {corn}] pasta bake"
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    pasta: 160 g @short-pasta
    fish: 145 g tinned tuna | tinned salmon
    sauce: 350 g pasta sauce | passata | tinned tomatoes
    cheese: 80 g @melting-cheese
  extras:
    corn: 100 g @sweetcorn
  steps:
    - Heat the oven to 220°C (425°F). Boil the {pasta} for 2 minutes less than the pack says, then drain.
    - Stir in the {sauce}[, the {corn:prepared}] and the {fish:prepared}. Season and spread in a baking dish.
    - Cover with the {cheese:prepared} and bake for 15 minutes, until bubbling and browned.

sardine-pasta:
  title: Sicilian {pasta} with sardines
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    pasta: 180 g spaghetti | @pasta
    sardines: 120 g sardines
    onion: 1 pcs any onion | 0.5 pcs fennel
    oil: 3 tbsp oil
  extras:
    raisins: 2 tbsp raisins
    nuts: 2 tbsp pine nuts | almonds
    lemon: 0.5 pcs lemons
  steps:
    - Cook the {onion:prepared} in the {oil} over a medium heat for 10 minutes, until very soft.[ Add the {nuts:prepared} and stir until golden.]
    - Meanwhile, boil the {pasta} for the time on the pack.
    - Add the {sardines:prepared}[ and the {raisins}] to the frying pan with a ladleful of pasta water, and break the fish into chunks.
    - Toss with the drained pasta and season.[ Squeeze over the {lemon}.]

garlic-prawn-pasta:
  title: Garlic prawn {pasta}
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    prawns: 200 g any prawns
    pasta: 180 g spaghetti | @pasta
    garlic: 3 cloves garlic
    oil: 3 tbsp oil
  extras:
    tomatoes: 150 g any tomatoes
    chilli: 0.5 tsp chilli flakes
    lemon: 0.5 pcs lemons
  steps:
    - Boil the {pasta} in salted water for the time on the pack.
    - Sizzle the {garlic:prepared}[ and {chilli}] in the {oil} over a medium heat for 1 minute.[ Add the {tomatoes:prepared} and cook for 3 minutes.]
    - Add the peeled {prawns} and cook for 3–4 minutes, until opaque and piping hot.
    - Toss in the pasta with a splash of its water[ and the juice of the {lemon}].

smoked-salmon-pasta:
  title: "{fish} {pasta}[ with {herbs:plural}]"
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    fish: 100 g smoked salmon | smoked mackerel
    pasta: 180 g tagliatelle | @pasta | 250 g fresh pasta
    cream: 100 g crème fraîche | cream cheese | mascarpone | sour cream
  extras:
    lemon: 0.5 pcs lemons
    herbs: 1 tbsp dill | chives
  steps:
    - Boil the {pasta} for the time on the pack. Drain, keeping a mugful of the water.
    - In the warm pan, loosen the {cream} with some of the water[ and the juice of the {lemon}].
    - Return the pasta, tear in the {fish} and toss over a low heat for 2 minutes, until steaming. Finish with pepper[ and the {herbs:prepared}].

loaded-mac:
  title: Macaroni cheese with browned {meat:plural}
  picture: shallow-pan-of-food
  minutes: 15
  servings: 2
  ingredients:
    macaroni: 200 g macaroni cheese
    meat: 150 g smoked sausage | hot dogs | ham
    milk: 60 ml @milk | 60 g sour cream
    fat: 1 tbsp oil | 30 g @butter
  extras:
    vegetable: 150 g any broccoli | frozen peas | frozen vegetables
  steps:
    - Boil the pasta from the {macaroni} for the time on the box[, adding the {vegetable:prepared} for the last 4 minutes].
    - Meanwhile, fry the {meat:prepared} in the {fat} over a medium-high heat for 5 minutes, until browned and piping hot.
    - Drain the pasta and stir in the sauce sachet and the {milk}. Fold in the meat with the fat from its pan.

chilli-mac:
  title: Chilli {pasta} with melted {cheese}
  picture: pot-of-food
  minutes: 20
  servings: 2
  ingredients:
    chilli: 400 g tinned chilli | chilli con carne
    pasta: 140 g macaroni | @short-pasta
    cheese: 60 g any cheese
  extras:
    onions: 2 pcs spring onions
  steps:
    - Boil the {pasta} for the time on the pack and drain, leaving a little water in the pan.
    - Stir in the {chilli} and simmer for 5 minutes, until piping hot.
    - Top with the {cheese:prepared}, cover and leave for 2 minutes to melt.[ Scatter with the {onions:prepared}.]
