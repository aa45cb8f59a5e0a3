# Dishes for a nearly empty kitchen.
crisp-fried-eggs:
  title: Crisp-edged fried eggs
  picture: cooking
  minutes: 5
  servings: 1
  ingredients:
    eggs: 2 pcs eggs | duck eggs
    oil: 1.5 tbsp olive oil
  extras:
    heat: 0.25 tsp chilli flakes | paprika | 1 tsp hot sauce | soy sauce
  steps:
    - Heat the {oil} in a small frying pan over a medium-high heat until it shimmers.
    - Crack in the {eggs}, standing back as they spit. Tilt the pan and baste for 3 minutes, until the whites are firm and the edges brown and lacy.
    - Lift out and season with[ the {heat},] salt and pepper.

potato-wedges:
  title: Oven {potatoes} wedges[ with {dip}]
  picture: potato
  minutes: 40
  servings: 2
  ingredients:
    potatoes: 500 g potatoes | sweet potatoes
    oil: 2 tbsp oil
  extras:
    spice: 1 tsp paprika | Cajun seasoning | dried herbs
    dip: 4 tbsp sour cream | mayonnaise | hummus | ketchup
  steps:
    - Put a tray in the oven and heat to 220°C (425°F). Scrub the {potatoes}, cut lengthways into wedges as thick as a thumb and pat dry.
    - Toss with the {oil}[, the {spice}] and plenty of salt. Lay on the hot tray, cut side down and not touching.
    - Roast for 30 minutes, turning once, until crisp outside and soft within.[ Serve with the {dip} for dipping.]

cheese-on-toast:
  title: Bubbling {cheese} on toast
  picture: bread
  minutes: 8
  servings: 1
  ingredients:
    cheese: 60 g cheddar | cheese | grated cheese | Red Leicester | Gruyère | Gouda
    bread: 2 slices @bread
  extras:
    relish: 2 tsp chutney | any mustard | 0.5 tsp yeast extract
  steps:
    - Grill the {bread} under a high heat until golden on one side and barely coloured on the other.[ Spread the pale side with the {relish}.]
    - Heap the {cheese:prepared} on the pale side, covering the crusts so that they do not burn.
    - Grill for 2–3 minutes, until it bubbles and browns in patches. Add pepper.

cheesy-crumpets:
  title: Grilled crumpets with {cheese}
  picture: pancakes
  minutes: 10
  servings: 1
  ingredients:
    crumpets: 2 pcs crumpets
    cheese: 50 g cheddar | @melting-cheese
  extras:
    spread: 0.5 tsp yeast extract | 2 tsp tomato purée | pesto
  steps:
    - Toast the {crumpets} under a hot grill for 2 minutes a side, until the bases are crisp.
    - Turn holes upwards[, smear with the {spread}] and pile on the {cheese:prepared}.
    - Grill for 2 minutes more, until it has melted down into the holes.

jar-sauce-pasta:
  title: Quick {pasta} with a jar of sauce
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 180 g @pasta
    sauce: 300 g pasta sauce
    oil: 1 tbsp olive oil
  extras:
    vegetable: 80 g spinach | frozen peas | tinned sweetcorn | 40 g olives
    cheese: 30 g @finishing-cheese
  steps:
    - Boil the {pasta} in salted water for 2 minutes less than the pack says. Keep a mugful of the water when you drain it.
    - Meanwhile, simmer the {sauce} with the {oil} in a wide pan for 5 minutes, until darker and thicker.[ Stir in the {vegetable:prepared}.]
    - Tip in the pasta with a good splash of its water and stir over a high heat for 2 minutes, until tender and coated.[ Serve with the {cheese:prepared}.]

garlic-greens:
  title: Quick-fried {greens:plural} with {aromatic}
  picture: leafy-green
  minutes: 10
  servings: 2
  ingredients:
    greens: 220 g @greens | spinach | pak choi | Chinese leaf | cabbage | Tenderstem broccoli
    aromatic: 3 cloves garlic | 15 g ginger | 1 pcs any chillies | leeks
    oil: 1.5 tbsp oil
  extras:
    sauce: 1 tbsp soy sauce | oyster sauce
  steps:
    - Soften the {aromatic:prepared} in the {oil} over a medium heat, without letting it brown.
    - Turn the heat to high and add the {greens:prepared}, still wet from washing. Toss for 2–5 minutes, until tender but bright.
    - Season with[ the {sauce},] salt and pepper.

fried-plantain:
  title: Fried plantain[ with {eggs:plural}]
  picture: banana
  minutes: 12
  servings: 2
  ingredients:
    plantains: 2 pcs plantains
    oil: 4 tbsp oil
  extras:
    eggs: 2 pcs eggs
  steps:
    - Peel the {plantains} and cut on the slant into 1 cm slices. The blacker the skin, the sweeter they are.
    - Shallow-fry in the {oil} over a medium heat for 3–4 minutes a side, until deep gold and soft inside. Drain and salt.
    - "[Pour off most of the oil and fry the {eggs} until the whites are firm.]"
