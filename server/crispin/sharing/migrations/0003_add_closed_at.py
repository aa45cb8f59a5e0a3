from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("sharing", "0002_add_is_title_copied"),
    ]

    operations = [
        migrations.AddField(
            model_name="sharelisting",
            name="closed_at",
            field=models.DateTimeField(null=True),
        ),
    ]
