greek-salad:
  title: Greek salad
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    tomatoes: 350 g any tomatoes
    cucumber: 0.5 pcs cucumber
    feta: 150 g feta
    oil: 3 tbsp olive oil
  extras:
    olives: 50 g olives
    onion: 0.5 pcs red onions
    oregano: 1 tsp dried oregano | oregano
  steps:
    - Cut the {tomatoes} and {cucumber} into chunks and salt lightly.[ Slice the {onion} paper thin.]
    - Toss the vegetables[ and {olives}] with half the {oil}.
    - Lay the {feta} on top in slabs and pour over the remaining oil.[ Sprinkle with the {oregano}.]

caprese:
  title: "{fruit} and {cheese} salad"
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    fruit: 350 g any tomatoes | peaches | nectarines | figs
    cheese: 125 g any mozzarella
    oil: 2 tbsp olive oil
  extras:
    basil: 10 g basil | 30 g rocket
    vinegar: 2 tsp balsamic vinegar
    ham: 4 slices prosciutto
  steps:
    - Slice the {fruit}, spread on a plate and sprinkle with salt. Leave for 5 minutes to draw out the juice.
    - Tear over the {cheese}[ and {basil}].[ Tuck in the {ham}.]
    - Dress with the {oil}[, the {vinegar}] and pepper.

caesar-salad:
  title: Caesar-style {chicken} salad
  picture: green-salad
  minutes: 20
  servings: 2
  ingredients:
    chicken: 280 g @chicken
    lettuce: 200 g romaine lettuce | any lettuce
    dressing: 4 tbsp salad dressing | ranch dressing | mayonnaise
    cheese: 30 g @finishing-cheese
    oil: 1 tbsp oil
  extras:
    croutons: 40 g croutons
    anchovies: 10 g anchovies
  steps:
    - Slice the {chicken} into 1 cm cutlets and season. Fry in the {oil} over a medium-high heat for 4 minutes a side, until no pink remains inside.
    - Mix the {dressing} with half the {cheese:prepared}[, the mashed {anchovies}] and enough water to make it pour.
    - Toss with the {lettuce:prepared}[ and {croutons}]. Top with the sliced meat and the remaining cheese.

chef-salad:
  title: Chef’s salad with {meat} and {cheese}
  picture: green-salad
  minutes: 15
  servings: 2
  ingredients:
    lettuce: 200 g any lettuce | spinach
    meat: 120 g @cold-meat | cooked chicken
    cheese: 70 g any cheese | blue cheese
    dressing: 4 tbsp any salad dressing | mayonnaise
  extras:
    eggs: 2 pcs eggs
    vegetable: 150 g any tomatoes | cucumber | avocados
  steps:
    - "[Boil the {eggs} for 9 minutes, then cool, peel and quarter.]"
    - Toss the {lettuce:prepared} with half the {dressing}, season and spread in wide bowls.
    - Arrange the {meat:prepared}[, {vegetable:prepared}][, {eggs}] and {cheese:prepared} on top in rows, and spoon over the remaining {dressing}.

fruit-and-cheese-salad:
  title: Green salad with {fruit:plural} and {cheese}
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    leaves: 120 g rocket | @salad | chicory | radicchio
    fruit: 200 g pears | any apples | grapes | strawberries | figs
    cheese: 70 g blue cheese | goat’s cheese | feta | cheddar | cheese | any parmesan
    dressing: 2 tbsp olive oil | vinaigrette | salad dressing
  extras:
    nuts: 30 g walnuts | pecans | hazelnuts | nuts
    croutons: 30 g croutons
  steps:
    - "[Toast the {nuts} in a dry pan over a medium heat for 3 minutes, then chop.]"
    - Toss the {leaves:prepared} and {fruit:prepared} with the {dressing}, salt and pepper.
    - Scatter over the {cheese:prepared}[ and the {nuts}].[ Add the {croutons} last, so that they stay crisp.]

chickpea-salad:
  title: Chopped {beans} and {vegetable} salad
  picture: green-salad
  minutes: 15
  servings: 2
  ingredients:
    beans: 400 g chickpeas | any beans | tinned lentils
    vegetable: 250 g cucumber | any tomatoes | any bell peppers
    citrus: 0.5 pcs lemons | 1 pcs limes
    oil: 3 tbsp olive oil
  extras:
    onion: 0.5 pcs red onions | 2 pcs spring onions
    herbs: 15 g parsley | mint | coriander
    cheese: 80 g feta
  steps:
    - Whisk the {oil} with the juice of the {citrus}, salt and pepper.[ Add the {onion:prepared} and leave for 5 minutes to mellow.]
    - Drain and rinse the {beans}. Dice the {vegetable} small and toss both in the dressing.
    - "[Fold in the {herbs:prepared}. ][Top with the {cheese:prepared}.]"

tuna-bean-salad:
  title: Tuscan {fish} and {beans} salad
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    fish: 145 g tinned tuna | sardines
    beans: 400 g white beans | beans | chickpeas
    onion: 0.5 pcs red onions | onions | 1 pcs shallots
    oil: 3 tbsp olive oil
  extras:
    vinegar: 1 tbsp any vinegar
    parsley: 2 tbsp parsley
  steps:
    - Slice the {onion} thinly and soak in cold water for 5 minutes to take away the sting.
    - Rinse the {beans} and toss with the drained {onion}, the {oil}[, the {vinegar}], salt and plenty of pepper.
    - Fold in the {fish:prepared} in large flakes.[ Scatter with the {parsley:prepared}.]

potato-salad:
  title: Warm potato salad[ with {crunch:plural}]
  picture: potato
  minutes: 25
  servings: 2
  ingredients:
    potatoes: 450 g new potatoes | potatoes
    dressing: 4 tbsp mayonnaise | sour cream | vinaigrette | vegan mayonnaise
  extras:
    crunch: 50 g gherkins | spring onions | celery | radishes
    mustard: 2 tsp any mustard
    herbs: 2 tbsp chives | dill | parsley
  steps:
    - Cut the {potatoes} into bite-sized pieces and simmer in well-salted water for 12–15 minutes, until tender.
    - Drain and cool for 8 minutes.
    - Fold in the {dressing}[, {mustard}][, {crunch:prepared}] and pepper.[ Top with the {herbs:prepared}.]

coleslaw:
  title: Crunchy slaw[ with {extra:plural}]
  picture: green-salad
  minutes: 15
  servings: 2
  ingredients:
    cabbage: 250 g any cabbage | coleslaw mix
    dressing: 3 tbsp mayonnaise | vegan mayonnaise | Greek yoghurt | any salad dressing
  extras:
    extra: 100 g carrots | any apples | kohlrabi
    sharp: 2 tsp any vinegar | any mustard
  steps:
    - Scrunch the {cabbage:prepared} with a good pinch of salt and leave for 10 minutes, then squeeze out the water.
    - "[Coarsely grate in the {extra}.]"
    - Toss with the {dressing}[, the {sharp}] and pepper.

waldorf-salad:
  title: Waldorf salad
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    apples: 2 pcs any apples
    celery: 120 g celery
    nuts: 50 g walnuts | pecans | nuts
    dressing: 3 tbsp mayonnaise | Greek yoghurt | vegan mayonnaise
  extras:
    grapes: 100 g grapes | 30 g raisins
    lettuce: 60 g any lettuce
  steps:
    - Toast the {nuts} in a dry pan over a medium heat for 3 minutes and break up.
    - Core and dice the {apples} and toss straight away with the {dressing}, so that they stay white.
    - Add the nuts[, {grapes:prepared}] and {celery:prepared}, and season.[ Serve on the {lettuce}.]

tabbouleh:
  title: "{grain} tabbouleh"
  picture: green-salad
  minutes: 25
  servings: 2
  ingredients:
    grain: 80 g bulgur wheat | quinoa | couscous
    parsley: 50 g parsley
    tomatoes: 250 g any tomatoes
    lemon: 1 pcs lemons
    oil: 3 tbsp olive oil
  extras:
    mint: 15 g mint
    extra: 100 g cucumber | pomegranate seeds
  steps:
    - Cook the {grain} as the pack directs and spread on a plate to cool.
    - Finely chop the {parsley}[, {mint}] and {tomatoes}.
    - Toss everything with the {oil}, the juice of the {lemon} and plenty of salt.[ Top with the {extra:prepared}.]

pasta-salad:
  title: "{pasta} salad with {vegetable:plural}"
  picture: green-salad
  minutes: 20
  servings: 2
  ingredients:
    pasta: 150 g fusilli | @short-pasta | orzo
    vegetable: 200 g any tomatoes | any bell peppers | cucumber | tinned sweetcorn
    dressing: 4 tbsp any salad dressing | pesto | mayonnaise
  extras:
    protein: 100 g mozzarella | feta | salami | ham | tinned tuna
    olives: 30 g olives | sun-dried tomatoes
  steps:
    - Boil the {pasta} for a minute longer than the pack says, as it firms up when cold. Rinse under the tap and drain well.
    - Toss with the {dressing}, then fold in the {vegetable:prepared}[ and {protein:prepared}].
    - Season generously[ and scatter with the {olives:prepared}].

beetroot-salad:
  title: Roast {vegetable} with {cheese}
  picture: green-salad
  minutes: 40
  servings: 2
  ingredients:
    vegetable: 450 g beetroot | carrots | any squash | pumpkin
    cheese: 90 g goat’s cheese | feta | blue cheese | ricotta
    oil: 2 tbsp olive oil
  extras:
    glaze: 1 tbsp balsamic vinegar | @honey
    leaves: 50 g rocket | @salad
    nuts: 25 g walnuts | hazelnuts | pumpkin seeds
  steps:
    - Heat the oven to 200°C (400°F). Peel the {vegetable}, cut into slim wedges and toss with the {oil} and salt.
    - Roast for 30–35 minutes, until tender.[ Toss with the {glaze} while hot.]
    - Spread on plates[ over the {leaves}] and top with the {cheese:prepared}[ and {nuts:prepared}].

melon-salad:
  title: "{melon} with {partner}"
  picture: melon
  minutes: 5
  servings: 2
  ingredients:
    melon: 500 g any melon | watermelon
    partner: 100 g feta | 70 g prosciutto | 200 g cottage cheese
    oil: 1 tbsp olive oil
  extras:
    mint: 5 g mint | basil
    lime: 0.5 pcs limes
  steps:
    - Cut the chilled {melon} away from its rind, remove the seeds and slice thinly.
    - Arrange on a plate and dot with small pieces of the {partner}.
    - Finish with the {oil}[, the juice of the {lime}] and pepper.[ Tear over the {mint}.]

garden-salad:
  title: Tossed {leaves:plural} with {vegetable:plural}
  picture: green-salad
  minutes: 10
  servings: 2
  ingredients:
    leaves: 150 g @salad
    vegetable: 200 g any tomatoes | cucumber | avocados | any bell peppers | radishes
    sharp: 2 tsp any vinegar | 2 tbsp vinaigrette | salad dressing | 0.5 pcs lemons | limes
    oil: 1.5 tbsp olive oil
  extras:
    crunch: 100 g cucumber | radishes | any bell peppers | carrots | celery
    topping: 25 g croutons | pumpkin seeds | sunflower seeds | walnuts
  steps:
    - Salt the {vegetable:prepared} in a large bowl, add the {oil} and sharpen with the {sharp}. Leave for 5 minutes.
    - Wash the {leaves} and dry very well, or the dressing will slide off.
    - Toss everything together[ with the {crunch:prepared}] just before eating.[ Scatter with the {topping}.]

chopped-salad:
  title: Chopped tomato and cucumber salad[ with toasted {bread}]
  picture: cucumber
  minutes: 10
  servings: 2
  ingredients:
    tomatoes: 300 g any tomatoes
    cucumber: 1 pcs cucumber
    oil: 2 tbsp olive oil
  extras:
    lemon: 0.5 pcs lemons | limes
    onion: 2 pcs spring onions | 0.5 pcs red onions
    herbs: 15 g parsley | mint | dill
    bread: 1 pcs pitta bread | flatbreads
  steps:
    - Cut the {tomatoes} and {cucumber} into small, even dice, keeping all the juice.
    - Stir in the {oil}[, the juice of the {lemon}][, the {onion:prepared}][, the {herbs:prepared}] and a generous pinch of salt.
    - "[Toast the {bread} until brittle and break it over the top.]"
