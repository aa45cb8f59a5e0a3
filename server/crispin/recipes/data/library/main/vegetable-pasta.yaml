aglio-e-olio:
  title: "{pasta} with garlic and oil"
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 200 g spaghetti | @pasta
    garlic: 4 cloves garlic
    oil: 4 tbsp olive oil
  extras:
    chilli: 0.5 tsp chilli flakes | 1 pcs any chillies
    parsley: 2 tbsp parsley
  steps:
    - Boil the {pasta} in well-salted water for a minute less than the pack says.
    - Slice the {garlic} thinly and warm in the {oil}[ with the {chilli:prepared}] over a low heat for 4 minutes, until pale gold.
    - Add the pasta and a ladleful of its water. Toss over a high heat for 1 minute, until the sauce clings.[ Stir in the {parsley:prepared}.]

pomodoro:
  title: "{pasta} in tomato[ and {basil}] sauce"
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    pasta: 180 g @pasta
    tomatoes: 400 g tinned tomatoes | any tomatoes | passata
    base: 2 cloves garlic | 1 pcs any onion | 2 pcs shallots
    oil: 2 tbsp olive oil
  extras:
    basil: 10 g basil
    cheese: 30 g @finishing-cheese | 125 g any mozzarella
  steps:
    - Cook the {base:prepared} in the {oil} over a low heat until soft but not brown.
    - Add the {tomatoes:prepared} and a good pinch of salt. Simmer for 15 minutes, until thick.
    - Boil the {pasta} for the time on the pack, drain and stir into the sauce.[ Tear in the {basil}.]
    - "[Serve with the {cheese:prepared} on top.]"

macaroni-cheese:
  title: Stovetop cheesy {pasta}
  picture: pot-of-food
  minutes: 20
  servings: 2
  ingredients:
    pasta: 180 g macaroni | @short-pasta
    milk: 350 ml @milk
    cheese: 120 g cheddar | any cheese
    water: 250 ml water
  extras:
    mustard: 1 tsp any mustard
  steps:
    - Put the {pasta}, {milk} and {water} in a saucepan with a pinch of salt and bring to a gentle simmer.
    - Cook for 12–14 minutes, stirring often, until the pasta is tender and the liquid is like cream. Add a splash more water if it sticks.
    - Off the heat, beat in the {cheese:prepared}[ and the {mustard}]. Cover for 2 minutes, then add pepper.

cacio-e-pepe:
  title: "{pasta} with {cheese} and black pepper"
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 200 g spaghetti | @pasta
    cheese: 80 g pecorino | parmesan
    pepper: 2 tsp black pepper
  extras:
    butter: 20 g butter
  steps:
    - Boil the {pasta} for the time on the pack in just enough water to cover, so that the water turns starchy.
    - Toast the coarsely ground {pepper} in a dry frying pan for 1 minute, then add a ladleful of pasta water[ and the {butter}].
    - Toss the pasta in the pan, take it off the heat and wait a minute. Stir in the finely grated {cheese} a handful at a time until creamy.

pesto-pasta:
  title: Pesto {pasta}[ with {vegetable:plural}]
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 180 g fusilli | @pasta
    pesto: 4 tbsp pesto
  extras:
    vegetable: 150 g green beans | frozen green beans | any broccoli | frozen peas | asparagus
    cheese: 20 g @finishing-cheese
    nuts: 1 tbsp pine nuts
  steps:
    - Boil the {pasta} in salted water for the time on the pack[, adding the {vegetable:prepared} for the last 4 minutes].
    - "[Toast the {nuts} in a dry pan for 2 minutes, shaking often.]"
    - Thin the {pesto} with a little pasta water in a large bowl. Keep it off the heat, which dulls the basil.
    - Drain and toss everything together.[ Finish with the {cheese:prepared}.]

mushroom-pasta:
  title: Creamy {mushrooms} {pasta}
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    mushrooms: 250 g @mushrooms
    pasta: 180 g tagliatelle | @pasta
    cream: 120 ml @cream | 80 g cream cheese | mascarpone
    oil: 1 tbsp oil
  extras:
    garlic: 2 cloves garlic
    wine: 60 ml white wine | sherry
  steps:
    - Boil the {pasta} in salted water for the time on the pack.
    - Fry the {mushrooms:prepared} in the {oil} over a high heat for 7 minutes, stirring rarely, until deep brown.[ Add the {garlic:prepared} for 1 minute.][ Pour in the {wine} and let it boil away.]
    - Turn the heat to low and stir in the {cream} with a ladleful of pasta water.
    - Fold in the drained pasta and season well.

broccoli-pasta:
  title: "{pasta} with melting {vegetable}"
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    vegetable: 300 g any broccoli | cauliflower
    pasta: 180 g @short-pasta
    garlic: 3 cloves garlic
    oil: 3 tbsp olive oil
  extras:
    anchovies: 15 g anchovies
    cheese: 30 g @finishing-cheese
  steps:
    - Boil the {vegetable:prepared} in salted water for 6 minutes. Scoop out, then boil the {pasta} in the same water for the time on the pack.
    - Warm the {garlic:prepared}[ and {anchovies}] in the {oil} for 2 minutes. Add the {vegetable} with a ladleful of the water and simmer, mashing to a rough sauce.
    - Stir in the drained pasta[ and the {cheese:prepared}], then season with pepper.

puttanesca:
  title: "{pasta} puttanesca"
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    pasta: 180 g spaghetti | @pasta
    tomatoes: 400 g tinned tomatoes | passata
    olives: 60 g olives
    garlic: 2 cloves garlic
    oil: 2 tbsp olive oil
  extras:
    anchovies: 20 g anchovies
    capers: 1 tbsp capers
    chilli: 0.5 tsp chilli flakes
  steps:
    - Fry the {garlic:prepared}[ and {chilli}] in the {oil} over a medium heat for 1 minute.[ Add the {anchovies} and stir until they dissolve.]
    - Add the {tomatoes}[, {capers}] and {olives:prepared} and simmer briskly for 12 minutes.
    - Boil the {pasta} for the time on the pack and toss with the sauce. Taste before adding salt.

baked-feta-pasta:
  title: Baked {cheese} and tomato {pasta}
  picture: shallow-pan-of-food
  minutes: 35
  servings: 2
  ingredients:
    tomatoes: 350 g cherry tomatoes | tomatoes
    cheese: 120 g feta | goat’s cheese
    pasta: 180 g @short-pasta
    oil: 3 tbsp olive oil
  extras:
    garlic: 2 cloves garlic
    basil: 10 g basil
  steps:
    - Heat the oven to 200°C (400°F). Put the {tomatoes:prepared}[ and {garlic:prepared}] in a baking dish, sit the {cheese} in the middle and pour over the {oil}.
    - Bake for 25 minutes, until the tomatoes collapse. Meanwhile, boil the {pasta} for the time on the pack.
    - Mash everything in the dish into a sauce and stir in the drained pasta.[ Tear over the {basil}.]

courgette-pasta:
  title: Slow-fried courgette[ and {lemon}] {pasta}
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    courgettes: 2 pcs courgettes
    pasta: 180 g @pasta
    cheese: 40 g @finishing-cheese | 100 g ricotta
    oil: 3 tbsp olive oil
  extras:
    lemon: 0.5 pcs lemons
    herbs: 2 tbsp mint | basil
  steps:
    - Slice the {courgettes} into thin coins. Fry in the {oil} with salt over a medium heat for 18 minutes, until golden and falling apart.
    - Boil the {pasta} for the time on the pack and lift into the frying pan with a ladleful of its water.
    - Toss with the {cheese:prepared} until creamy.[ Add the zest and juice of the {lemon}.][ Scatter with the {herbs:prepared}.]

pasta-alla-norma:
  title: Aubergine and tomato {pasta}
  picture: spaghetti
  minutes: 30
  servings: 2
  ingredients:
    aubergine: 1 pcs aubergine
    pasta: 180 g penne | @pasta
    tomatoes: 400 g tinned tomatoes | passata | pasta sauce
    oil: 4 tbsp olive oil
  extras:
    garlic: 2 cloves garlic
    cheese: 40 g ricotta | feta | any parmesan
  steps:
    - Fry the {aubergine:prepared} in the {oil} over a medium-high heat for 10 minutes, until brown and completely soft.
    - Add the[ {garlic:prepared} and] {tomatoes}, season and simmer for 12 minutes.
    - Boil the {pasta} for the time on the pack, drain and fold through.[ Top with the {cheese:prepared}.]

crispy-gnocchi:
  title: Crispy gnocchi with {vegetable:plural}
  picture: shallow-pan-of-food
  minutes: 15
  servings: 2
  ingredients:
    gnocchi: 400 g gnocchi
    vegetable: 250 g cherry tomatoes | tomatoes | @mushrooms | Brussels sprouts | courgettes
    oil: 2 tbsp oil
  extras:
    pesto: 2 tbsp pesto
    cheese: 30 g @finishing-cheese | 125 g mozzarella
  steps:
    - Fry the {gnocchi} straight from the pack in half the {oil} over a medium-high heat for 6 minutes, until golden. Tip onto a plate.
    - Fry the {vegetable:prepared} in the remaining oil for 6–8 minutes, until tender. Season.
    - Return the gnocchi with a splash of water[ and the {pesto}] and toss for a minute.[ Top with the {cheese:prepared}.]

brown-butter-ravioli:
  title: Filled pasta in brown butter[ with {sage}]
  picture: dumpling
  minutes: 10
  servings: 2
  ingredients:
    pasta: 300 g filled pasta
    butter: 40 g butter
  extras:
    sage: 5 g sage
    nuts: 30 g walnuts | hazelnuts | pine nuts
    cheese: 20 g any parmesan
  steps:
    - Melt the {butter} over a medium heat and swirl for 3 minutes, until it smells nutty and is flecked with brown.[ Add the {sage} leaves and let them crisp.][ Stir in the {nuts:prepared}.]
    - Simmer the {pasta} for the time on the pack.
    - Lift into the butter with a spoonful of the water and turn gently to coat.[ Serve with the {cheese:prepared}.]

haluski:
  title: Buttered cabbage and {pasta:plural}
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    cabbage: 400 g cabbage | Savoy cabbage | coleslaw mix
    pasta: 150 g egg noodles | tagliatelle | pasta | fusilli
    butter: 50 g @butter
  extras:
    onion: 1 pcs any onion
    cream: 4 tbsp sour cream | cottage cheese
  steps:
    - Cook the {cabbage:prepared}[ and {onion:prepared}] in the {butter} with salt over a medium heat for 20 minutes, until sweet and browned.
    - Boil the {pasta} for the time on the pack and drain.
    - Toss together with a great deal of pepper.[ Spoon the {cream} on top.]

meat-free-ragu:
  title: "{pasta} with {protein} ragù"
  picture: spaghetti
  minutes: 20
  servings: 2
  ingredients:
    protein: 200 g vegetarian mince | 400 g tinned lentils
    pasta: 180 g @pasta
    tomatoes: 400 g tinned tomatoes | passata | pasta sauce
    oil: 2 tbsp olive oil
  extras:
    vegetable: 150 g any onion | @mushrooms
    savoury: 2 tsp soy sauce | tomato purée | 0.5 tsp yeast extract
  steps:
    - Heat the {oil} over a medium-high heat[ and brown the {vegetable:prepared} for 5 minutes]. Add the {protein:prepared} and stir for 3 minutes.
    - Pour in the {tomatoes}[, add the {savoury}] and season. Let it bubble gently for 12 minutes, until rich and piping hot.
    - Cook the {pasta} meanwhile as its pack directs, and ladle the ragù over it.
