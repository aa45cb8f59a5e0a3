# Foods with fish or shellfish, grouped by the allergens that they often contain.

- allergens: [fish]
  foods:
    [fish, frozen fish, white fish, catfish, cod, haddock, hake, halibut, herring, mackerel,
     monkfish, plaice, salmon, sea bass, sea bream, swordfish, tilapia, trout, tuna steaks,
     smoked mackerel, smoked salmon, anchovies, sardines, tinned fish, tinned salmon, tinned tuna]

- allergens: [crustaceans, sulphites]
  foods: [prawns, frozen prawns, cooked prawns, crab, crayfish, lobster]

- allergens: [molluscs]
  foods: [clams, mussels, octopus, oysters, scallops, squid]

- allergens: [eggs, fish, gluten, milk, mustard, soya]
  foods: [breaded fish, fish fingers, fishcakes]

# Sauces and pastes that often hide anchovy, fish sauce, bonito or shrimp paste
- allergens: [celery, fish, gluten, mustard, soya, sulphites]
  foods: [Worcestershire sauce, barbecue sauce, brown sauce]

- allergens: [fish, gluten, soya]
  foods: [miso]

- allergens: [crustaceans, fish, gluten, molluscs, sesame, soya]
  foods: [fish sauce, oyster sauce, black bean sauce, teriyaki sauce, kimchi]

- allergens: [crustaceans, peanuts, sesame, soya]
  foods: [chilli oil]

- allergens: [celery, crustaceans, fish, gluten, milk, molluscs]
  foods: [fish stock]

- allergens:
    [celery, crustaceans, fish, gluten, milk, molluscs, mustard, peanuts, sesame, soya, sulphites,
     tree_nuts]
  foods: [curry paste, curry sauce, stir-fry sauce]

- allergens: [celery, eggs, fish, gluten, milk, mustard, sesame, soya, sulphites]
  foods: [salad dressing]

# Often cleared with isinglass, which comes from fish
- allergens: [sulphites]
  foods: [wine, red wine, white wine, rosé wine, sherry, cider]

- allergens: [gluten, sulphites]
  foods: [beer]
