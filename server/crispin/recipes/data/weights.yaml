# Typical grams per unit, for comparing a recipe's amount with stock that is counted differently.
# A food inherits from its catalog parent. A pack defaults to 400 g, and a piece to one pack.

# Fruit and vegetables
- grams: { pcs: 10 }
  foods: [chillies, radishes, strawberries, dates]
- grams: { pcs: 15, pack: 110 }
  foods: [spring onions]
- grams: { pcs: 15, pack: 250 }
  foods: [cherry tomatoes, baby carrots, asparagus, baby corn]
- grams: { pcs: 20, pack: 250 }
  foods: [mushrooms, Brussels sprouts]
- grams: { pcs: 40 }
  foods: [shallots, new potatoes, apricots]
- grams: { pcs: 50, pack: 150 }
  foods: [garlic, ginger]
- grams: { pcs: 65 }
  foods: [limes, plums, figs, kiwi fruit, mandarins, portobello mushrooms]
- grams: { pcs: 80, pack: 800 }
  foods: [carrots, parsnips, beetroot]
- grams: { pcs: 100 }
  foods: [lemons, tomatoes, chicory]
- grams: { pcs: 120, pack: 600 }
  foods: [bananas, peaches, nectarines, turnips, pak choi, sweetcorn]
- grams: { pcs: 150, pack: 750 }
  foods: [onions, apples, pears, oranges]
- grams: { pcs: 160, pack: 480 }
  foods: [bell peppers, avocados, leeks]
- grams: { pcs: 200, pack: 1500 }
  foods: [potatoes, sweet potatoes]
- grams: { pcs: 200, pack: 500 }
  foods: [courgettes, plantains]
- grams: { pcs: 300 }
  foods: [aubergine, cucumber, fennel, mangoes, grapefruit, kohlrabi, lettuce]
- grams: { pcs: 350 }
  foods: [broccoli]
- grams: { pcs: 700 }
  foods: [cauliflower, celeriac, swede]
- grams: { pcs: 900 }
  foods: [cabbage, pineapple, squash, melon]
- grams: { pcs: 2500 }
  foods: [pumpkin, watermelon]
- grams: { pcs: 30, pack: 30 }
  foods:
    [basil, chervil, chives, coriander, dill, fresh herbs, mint, oregano, parsley, rosemary, sage,
     tarragon, thyme, cress]
- grams: { pcs: 150, pack: 150 }
  foods: [salad leaves, rocket, watercress, blueberries, raspberries, blackberries]
- grams: { pack: 220 }
  foods: [spinach, kale, chard, green beans, mangetout]

# Bakery
- grams: { slices: 38, pack: 760 }
  foods: [bread, gluten-free bread]
- grams: { slices: 20, pack: 280 }
  foods: [baguette, ciabatta]
- grams: { slices: 38, pack: 450 }
  foods: [brioche, fruit loaf, panettone, soda bread]
- grams: { pcs: 13, pack: 156 }
  foods: [taco shells]
- grams: { pcs: 28, pack: 280 }
  foods: [corn tortillas]
- grams: { pcs: 55, pack: 440 }
  foods: [tortillas]
- grams: { pcs: 60, pack: 360 }
  foods: [bread rolls, burger buns, hot dog buns, English muffins, pitta bread, crumpets]
- grams: { pcs: 75, pack: 300 }
  foods: [bagels, croissants, flatbreads]
- grams: { pcs: 130, pack: 260 }
  foods: [naan]
- grams: { pack: 320 }
  foods: [puff pastry, shortcrust pastry]

# Dairy and eggs
- grams: { pcs: 55, pack: 330 }
  foods: [eggs, boiled eggs]
- grams: { slices: 20, pack: 200 }
  foods: [cheese, vegan cheese]
- grams: { pcs: 20 }
  foods: [cheese slices]
- grams: { pcs: 25, pack: 200 }
  foods: [string cheese]
- grams: { pack: 125 }
  foods: [mozzarella, goat’s cheese]
- grams: { pack: 200 }
  foods: [parmesan, feta, brie, blue cheese, cream cheese, hummus, guacamole, tzatziki]
- grams: { pack: 250 }
  foods: [butter, margarine, plant butter, camembert, halloumi, paneer, mascarpone, ricotta]
- grams: { pack: 300 }
  foods: [cream, sour cream, crème fraîche, cottage cheese]
- grams: { pack: 1000 }
  foods:
    [milk, oat milk, soya milk, almond milk, plant milk, cashew milk, rice milk, chocolate milk,
     juice]

# Meat and fish
- grams: { slices: 25, pcs: 25, pack: 250 }
  foods: [bacon, turkey bacon, Canadian bacon]
- grams: { slices: 20, pack: 150 }
  foods:
    [ham, deli turkey, deli chicken, salami, lunch meat, bologna, pastrami, roast beef, prosciutto,
     pepperoni, smoked salmon]
- grams: { pcs: 28, pack: 336 }
  foods: [meatballs, fish fingers, chicken nuggets]
- grams: { pcs: 60, pack: 360 }
  foods: [sausages, hot dogs, vegetarian sausages]
- grams: { pcs: 100, pack: 800 }
  foods: [chicken drumsticks, chicken wings]
- grams: { pcs: 110, pack: 440 }
  foods: [burgers, chicken thighs, lamb chops]
- grams: { pcs: 170, pack: 500 }
  foods: [chicken breasts, pork chops]
- grams: { pcs: 200, pack: 400 }
  foods: [steak]
- grams: { pack: 1500 }
  foods: [whole chicken]
- grams: { pack: 200 }
  foods: [chorizo]
- grams: { pcs: 130, pack: 260 }
  foods: [fish]
- grams: { pcs: 80, pack: 240 }
  foods: [smoked mackerel]
- grams: { pack: 1000 }
  foods: [mussels, clams, pork ribs, beef ribs]

# Store cupboard
- grams: { pack: 40 }
  foods:
    [allspice, Cajun seasoning, cardamom, chilli flakes, chilli powder, cinnamon, cumin,
     curry powder, dried basil, dried herbs, fennel seeds, garam masala, ground coriander,
     ground ginger, mustard powder, nutmeg, paprika, taco seasoning, turmeric, vanilla extract,
     anchovies, seaweed]
- grams: { pack: 120 }
  foods: [sardines]
- grams: { pack: 145 }
  foods: [tinned tuna, tinned fish]
- grams: { pack: 180 }
  foods:
    [pesto, mustard, harissa, curry paste, tomato purée, capers, hot sauce, soy sauce, fish sauce,
     Worcestershire sauce, baking powder, tinned salmon, nuts, pine nuts, sesame seeds, crisps,
     tortilla chips, croutons, chocolate]
- grams: { pack: 200 }
  foods: [macaroni cheese, rice mix]
- grams: { pack: 250 }
  foods: [noodles]
- grams: { pack: 85 }
  foods: [instant noodles]
- grams: { pcs: 280, pack: 280 }
  foods: [tinned sweetcorn]
- grams: { pcs: 500, pack: 500 }
  foods: [pasta, passata, couscous, oats, lentils, stock, frozen sweetcorn]
- grams: { pack: 750 }
  foods: [wine]
- grams: { pack: 1000 }
  foods: [rice, flour, gluten-free flour, sugar]

# A recipe gives the volume of stock, and one 10 g cube makes 500 ml.
- grams: { ml: 0.02, pcs: 10, pack: 100 }
  foods: [stock cubes]
