salmon-traybake:
  title: Roast {fish} with {vegetable:plural}
  picture: fish
  minutes: 25
  servings: 2
  ingredients:
    fish: 2 pcs salmon | trout | mackerel | fish
    vegetable: 300 g broccoli | Tenderstem broccoli | asparagus | green beans | courgettes | cherry tomatoes | fennel
    oil: 2 tbsp oil
  extras:
    lemon: 0.5 pcs lemons | 1 pcs limes
  steps:
    - Heat the oven to 200°C (400°F). Toss the {vegetable:prepared} with most of the {oil}, season and roast for 8 minutes.
    - Add the {fish} fillets to the tray, brush with the remaining oil and season.
    - Roast for 10–12 minutes, until the fish is opaque and flakes easily.[ Squeeze over the {lemon}.]

teriyaki-salmon:
  title: Teriyaki {fish} with rice
  picture: bento-box
  minutes: 20
  servings: 2
  ingredients:
    fish: 2 pcs salmon | trout | mackerel | tuna steaks
    rice: 150 g @white-rice
    soy: 2 tbsp soy sauce
    sweetener: 1.5 tbsp honey | mirin | any sugar | maple syrup
    oil: 1 tsp oil
  extras:
    ginger: 10 g ginger
    greens: 150 g pak choi | any broccoli | any edamame
  steps:
    - Boil the {rice} for 10–12 minutes[, steaming the {greens:prepared} over it for the last 4].
    - Fry the {fish} in the {oil} over a medium-high heat for 3–4 minutes a side, until opaque in the middle.
    - Add the {soy}[, {ginger:prepared}] and {sweetener} with a splash of water. Spoon over the fish for 1 minute, until syrupy, and serve on the rice.

fish-meuniere:
  title: "{fish} with lemon and brown butter"
  picture: fish
  minutes: 15
  servings: 2
  ingredients:
    fish: 2 pcs any white fish | trout | fish | catfish
    butter: 40 g butter
    lemon: 0.5 pcs lemons
    oil: 1 tbsp oil
  extras:
    flour: 2 tbsp @flour
    parsley: 1 tbsp parsley | capers
  steps:
    - Dry the {fish} fillets well and season.[ Dust with the {flour}.]
    - Fry in the {oil} over a medium-high heat for 2–4 minutes a side, depending on thickness, until opaque and flaking. Move to warm plates.
    - Wipe the pan, add the {butter} and let it foam until nut brown. Add the juice of the {lemon}[ and the {parsley:prepared}], and pour over the fish.

fish-in-tomato:
  title: "{fish} poached with tomatoes[ and {olives:plural}]"
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    fish: 2 pcs any white fish | fish | frozen fish | swordfish
    tomatoes: 400 g tinned tomatoes | any tomatoes
    garlic: 2 cloves garlic
    oil: 2 tbsp olive oil
  extras:
    olives: 40 g olives | 1 tbsp capers
    bread: 2 slices @bread
  steps:
    - Warm the {garlic:prepared} in the {oil} for 1 minute. Add the {tomatoes:prepared}[ and {olives:prepared}] and simmer over a medium heat for 10 minutes.
    - Season the {fish} fillets and settle them into the sauce.
    - Cover and cook gently for 7–10 minutes, until opaque right through.[ Mop up the sauce with the {bread}.]

crumbed-fish:
  title: Baked {fish} with a {spread} crust
  picture: fish
  minutes: 20
  servings: 2
  ingredients:
    fish: 2 pcs any white fish | salmon | fish | catfish
    crumbs: 40 g breadcrumbs | crackers
    spread: 2 tbsp pesto | mayonnaise | 1 tbsp any mustard
    oil: 1 tbsp oil
  extras:
    cheese: 15 g any parmesan
  steps:
    - Heat the oven to 200°C (400°F). Lay the {fish} fillets on a lined tray, season and spread the tops with the {spread}.
    - Mix the {crumbs:prepared} with the {oil}[ and {cheese:prepared}] and press on.
    - Bake for 12–15 minutes, until the crust is golden and the fish is opaque and flakes easily.

fishcakes:
  title: "{fish} and potato cakes"
  picture: falafel
  minutes: 35
  servings: 2
  ingredients:
    fish: 200 g tinned tuna | tinned salmon | sardines | smoked mackerel | tinned fish
    potatoes: 350 g potatoes
    coating: 3 tbsp @flour | breadcrumbs
    oil: 3 tbsp oil
  extras:
    onions: 2 pcs spring onions | 2 tbsp parsley | dill
    sauce: 2 tbsp tartare sauce | mayonnaise
  steps:
    - Peel and dice the {potatoes} and boil for 12 minutes. Drain, leave to steam dry for 5 minutes and mash.
    - Fold in the {fish:prepared}[ and {onions:prepared}], and season. Shape into cakes 2 cm thick and coat in the {coating}.
    - Fry in the {oil} over a medium heat for 4 minutes a side, until crisp and piping hot.[ Serve with the {sauce}.]

garlic-prawns:
  title: Sizzling garlic {seafood:plural} with {bread}
  picture: shrimp
  minutes: 10
  servings: 2
  ingredients:
    seafood: 250 g any prawns | scallops | squid
    garlic: 4 cloves garlic
    bread: 0.5 pcs baguette | ciabatta | 4 slices @bread
    oil: 5 tbsp olive oil
  extras:
    spice: 0.5 tsp paprika | chilli flakes
    parsley: 1 tbsp parsley
  steps:
    - Slice the {garlic} and warm in the {oil} over a medium heat for 2 minutes, until just turning gold.
    - Turn up the heat and add the well-dried {seafood:prepared}[ and the {spice}]. Season and cook for 3–4 minutes, turning once, until opaque.
    - "[Throw in the {parsley:prepared}. ]Serve in the pan, with the {bread} for the oil."

steamed-mussels:
  title: "{shellfish:plural} steamed in {liquid}"
  picture: oyster
  minutes: 20
  servings: 2
  ingredients:
    shellfish: 1000 g mussels | clams
    liquid: 150 ml white wine | cider | beer
    onion: 2 pcs shallots | 1 pcs any onion | leeks
    fat: 1 tbsp oil | 20 g butter
  extras:
    cream: 60 ml @cream
    parsley: 2 tbsp parsley
  steps:
    - Scrub the {shellfish}. Throw away any that are cracked or stay open when tapped.
    - Soften the {onion:prepared} in the {fat} in a large pan for 5 minutes. Add the {liquid} and bring to a fast boil.
    - Tip in the shellfish, cover and steam for 5–7 minutes, shaking the pan, until the shells have opened. Throw away any that stay shut.
    - "[Stir the {cream} into the broth. ][Scatter with the {parsley:prepared}.]"

fish-chowder:
  title: "{fish}[ and {corn}] chowder"
  picture: pot-of-food
  minutes: 30
  servings: 2
  ingredients:
    fish: 250 g haddock | any white fish | salmon | fish | frozen fish
    potatoes: 300 g any potatoes
    milk: 350 ml any milk
    onion: 1 pcs leeks | any onion
    water: 250 ml water | fish stock
    fat: 1 tbsp oil | 20 g @butter
  extras:
    corn: 150 g @sweetcorn
  steps:
    - Soften the {onion:prepared} in the {fat} over a medium heat for 5 minutes.
    - Add the {potatoes} in 1 cm dice and the {water}. Cover and simmer for 10 minutes, then crush some of the potato.
    - Add the {milk}[, the {corn:prepared}] and the {fish} in boneless chunks. Keep just below a simmer for 6–8 minutes, until the fish is opaque. Season well.

nicoise:
  title: "{fish} niçoise salad"
  picture: green-salad
  minutes: 25
  servings: 2
  ingredients:
    fish: 145 g tinned tuna | tinned salmon | smoked mackerel
    potatoes: 300 g new potatoes | potatoes
    eggs: 2 pcs eggs
    beans: 150 g green beans | frozen green beans | asparagus
    dressing: 3 tbsp olive oil | vinaigrette
  extras:
    tomatoes: 150 g any tomatoes
    olives: 40 g olives
  steps:
    - Cut the {potatoes} into bite-sized pieces and boil for 14 minutes, adding the {beans:prepared} for the last 4.
    - Boil the {eggs} for 8 minutes, cool under the tap, peel and quarter.
    - Toss the warm vegetables with the {dressing}, salt and pepper. Top with the {fish:prepared}[, {tomatoes:prepared}][, {olives}] and eggs.

tuna-patties:
  title: Quick {fish} patties
  picture: falafel
  minutes: 15
  servings: 1
  ingredients:
    fish: 145 g tinned tuna | tinned salmon | crab
    crumbs: 30 g breadcrumbs | crackers
    binder: 1 pcs eggs | 2 tbsp mayonnaise
    oil: 1 tbsp oil
  extras:
    mustard: 1 tsp any mustard | hot sauce
    salad: 40 g @salad
  steps:
    - Mix the {fish:prepared} with the {crumbs:prepared}, the {binder}[, the {mustard}] and pepper. Leave for 5 minutes to firm up.
    - Shape into small patties 1.5 cm thick.
    - Fry in the {oil} over a medium heat for 3–4 minutes a side, until golden and piping hot.[ Serve on the {salad}.]

fish-with-potatoes:
  title: Pan-fried {fish} with crushed potatoes[ and {vegetable:plural}]
  picture: fish
  minutes: 25
  servings: 2
  ingredients:
    fish: 2 pcs any white fish | salmon | trout | mackerel | fish | catfish | herring
    potatoes: 400 g any potatoes
    oil: 3 tbsp olive oil
  extras:
    vegetable: 150 g @peas | green beans | asparagus | any broccoli
    lemon: 0.5 pcs lemons
  steps:
    - Boil the {potatoes} in chunks for 15 minutes, until soft[, adding the {vegetable:prepared} for the last 4]. Drain, then crush the potato with half the {oil}, salt and pepper.
    - Pat the {fish} fillets dry, season and lay skin down in the remaining oil over a medium-high heat. Leave for 4 minutes.
    - Turn and cook for 2–3 minutes more, until opaque in the thickest part. Serve on the potatoes[ with the {lemon} to squeeze over].

fish-rice-bowl:
  title: Seared {fish} with rice and {greens:plural}
  picture: fish
  minutes: 20
  servings: 2
  ingredients:
    fish: 2 pcs salmon | trout | mackerel | tuna steaks | any white fish | fish
    rice: 150 g @white-rice
    greens: 180 g spinach | pak choi | @peas | any broccoli | green beans | mangetout | @greens
    oil: 1 tbsp oil
  extras:
    sauce: 1 tbsp soy sauce | sweet chilli sauce | 15 g butter
    citrus: 0.5 pcs lemons | limes
  steps:
    - Put the {rice} on to boil for 10–12 minutes.
    - Salt the {fish} and sear in the {oil} over a medium-high heat for 3–4 minutes a side, until it is opaque and flakes. Lift out.
    - Drop the {greens:prepared} into the same pan with a splash of water, cover and steam for 2–4 minutes.[ Toss with the {sauce}.]
    - Drain the rice and serve in bowls under the fish and greens[, with the juice of the {citrus}].

freezer-tea:
  title: "{main:plural} with chips[ and {side:plural}]"
  picture: french-fries
  minutes: 25
  servings: 2
  ingredients:
    main: 250 g fish fingers | breaded fish | fishcakes | chicken nuggets
    chips: 350 g oven chips
  extras:
    side: 160 g @peas | @sweetcorn | 400 g baked beans
    sauce: 2 tbsp ketchup | tartare sauce | mayonnaise
  steps:
    - Heat the oven to 220°C (425°F) with a large tray inside, as a hot tray crisps the undersides.
    - Spread the {chips} on it with room to spare. Add the {main} so that both get the time on their packs, and turn everything halfway.
    - "[Heat the {side} in a small pan for 4 minutes. ]Check that the centres are piping hot, salt the chips and serve[ with the {sauce}]."
